import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { PropertyForm } from '../../components/properties/PropertyForm';
import { useEditedProperty } from '../../hooks/properties/useProperties';
import { useUpdateProperty } from '../../hooks/properties/usePropertyMutations';
import type { ScreenProps } from '../../navigation/types';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditPropertyScreen({
  route,
  navigation,
}: ScreenProps<'EditProperty'>): React.JSX.Element {
  const { t } = useTranslation();
  const propertyQuery = useEditedProperty(route.params.propertyId);
  const updateProperty = useUpdateProperty(route.params.propertyId);

  if (!propertyQuery.data) {
    return <ScreenFallback title={t('properties.edit')} query={propertyQuery} />;
  }
  return (
    <PropertyForm
      section={propertyQuery.data.section}
      property={propertyQuery.data}
      onSubmit={async fields => {
        await updateProperty.mutateAsync(fields);
        showToast(t('properties.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
