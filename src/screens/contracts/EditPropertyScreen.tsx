import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { PropertyForm } from '../../components/contracts/PropertyForm';
import { usePropertyEditor } from '../../hooks/contracts/usePropertyMutations';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditPropertyScreen({
  route,
  navigation,
}: ScreenProps<'EditProperty'>): React.JSX.Element {
  const { t } = useTranslation();
  const {
    query: propertyQuery,
    remoteChanges,
    saveRecord,
  } = usePropertyEditor(route.params.propertyId);

  if (!propertyQuery.data) {
    return <ScreenFallback title={t('properties.edit')} query={propertyQuery} />;
  }
  return (
    <PropertyForm
      section={propertyQuery.data.section}
      property={propertyQuery.data}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        showToast(t('properties.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
