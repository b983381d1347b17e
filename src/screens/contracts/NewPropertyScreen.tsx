import { useTranslation } from 'react-i18next';
import { PropertyForm } from '../../components/contracts/PropertyForm';
import { useCreateProperty } from '../../hooks/contracts/usePropertyMutations';
import type { ScreenProps } from '../../types/navigation';
import { replaceScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewPropertyScreen({
  route,
  navigation,
}: ScreenProps<'NewProperty'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const createProperty = useCreateProperty(section);

  return (
    <PropertyForm
      section={section}
      onSubmit={async fields => {
        const property = await createProperty.mutateAsync(fields);
        showToast(t('properties.added'));
        replaceScreen(navigation, 'PropertyDetail', { section, propertyId: property.id });
      }}
    />
  );
}
