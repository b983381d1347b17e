import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { ContractForm } from '../../components/contracts/ContractForm';
import { useContractEditor } from '../../hooks/contracts/useContractMutations';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditContractScreen({
  route,
  navigation,
}: ScreenProps<'EditContract'>): React.JSX.Element {
  const { t } = useTranslation();
  const {
    query: contractQuery,
    remoteChanges,
    saveRecord,
  } = useContractEditor(route.params.contractId);

  if (!contractQuery.data) {
    return <ScreenFallback title={t('contracts.edit')} query={contractQuery} />;
  }

  const contract = contractQuery.data;
  const { billingAccountId, property, number, startDate, endDate } = contract;
  return (
    <ContractForm
      contractId={contract.id}
      section={contract.section}
      initialValues={{
        billingAccountId,
        propertyId: property?.id ?? '',
        number,
        startDate,
        endDate,
      }}
      initialTitles={{
        tenant: contract.tenantName,
        property: property?.label,
        pdf: contract.pdfName,
      }}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord({ ...fields, pdfUrl: fields.pdfUrl || undefined });
        showToast(t('contracts.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
