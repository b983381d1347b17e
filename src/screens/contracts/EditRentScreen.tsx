import { useTranslation } from 'react-i18next';
import { RemoveButton, ScreenFallback } from '../../components/common';
import { RentForm } from '../../components/contracts/RentForm';
import { useDeleteRent, useRentEditor } from '../../hooks/contracts/useRent';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditRentScreen({ route, navigation }: ScreenProps<'EditRent'>): React.JSX.Element {
  const { t } = useTranslation();
  const { contractId } = route.params;
  const { query: contractQuery, remoteChanges, saveRecord } = useRentEditor(contractId);
  const deleteRent = useDeleteRent(contractId);

  async function stopRent(): Promise<void> {
    await deleteRent.mutateAsync();
    showToast(t('rent.stop.done'));
    closeScreen(navigation);
  }

  if (!contractQuery.data) {
    return <ScreenFallback title={t('rent.title')} query={contractQuery} />;
  }
  const contract = contractQuery.data;
  const stopButton = (
    <RemoveButton
      label={t('rent.stop.label')}
      dialog={{
        title: t('rent.stop.title'),
        message: t('rent.stop.message'),
        confirmLabel: t('rent.stop.confirm'),
      }}
      onRemove={stopRent}
    />
  );

  return (
    <RentForm
      contract={contract}
      headerAction={contract.rent && stopButton}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        showToast(t('rent.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
