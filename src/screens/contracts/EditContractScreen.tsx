import { useTranslation } from 'react-i18next';
import { ImmediateIssuesDialog } from '../../components/billing/issuing/ImmediateIssuesDialog';
import { ScreenFallback } from '../../components/common';
import { ContractForm } from '../../components/contracts/ContractForm';
import { useIssueConfirmation } from '../../hooks/billing/issuing/useIssueConfirmation';
import { useContractEditor } from '../../hooks/contracts/useContractMutations';
import { useTermPreview } from '../../hooks/contracts/useRent';
import type { ContractFields } from '../../types/contracts';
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
  const termPreview = useTermPreview(route.params.contractId);
  const { confirmIssues, issueDialogProps } = useIssueConfirmation();

  if (!contractQuery.data) {
    return <ScreenFallback title={t('contracts.edit')} query={contractQuery} />;
  }

  const contract = contractQuery.data;
  const { billingAccountId, property, number, startDate, endDate } = contract;

  async function saveContract(fields: Required<ContractFields>): Promise<void> {
    if (contract.rent && !(await confirmIssues(await termPreview.mutateAsync(fields)))) {
      return;
    }
    await saveRecord({ ...fields, pdfUrl: fields.pdfUrl || undefined });
    showToast(t('contracts.saved'));
    closeScreen(navigation);
  }

  return (
    <>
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
        onSubmit={saveContract}
      />
      {issueDialogProps && <ImmediateIssuesDialog {...issueDialogProps} />}
    </>
  );
}
