import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { usePrefilledField } from '../../hooks/common/usePrefilledField';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useOverlapLookup } from '../../hooks/contracts/useOverlapLookup';
import type { Section } from '../../types/api';
import type { Contract, ContractFields, ContractValues } from '../../types/contracts';
import type { LabelledValue } from '../../types/forms';
import type { BillingAccount } from '../../types/memberships';
import { describeOverlap } from '../../utils/contracts/contracts';
import { Card, ConfirmDialog, FormLayout, FormTextField, ScreenHeader } from '../common';
import { FormPdfField } from '../files/FormPdfField';
import { BillingAccountField } from '../memberships/BillingAccountField';
import { PropertyField } from './PropertyField';
import { TenantNotice } from './TenantNotice';
import { TermFields } from './TermFields';

/** An existing overlap is reported again only when one of these changes. */
const OVERLAP_FIELDS = ['propertyId', 'startDate', 'endDate'] as const;

type ContractFormProps = {
  /** Undefined for a new contract. */
  contractId?: string;
  section: Section;
  /** For an existing contract, these change when someone else's edit is merged. */
  initialValues: Omit<ContractValues, 'pdfUrl'>;
  /** The names of the records in `initialValues`. */
  initialTitles: { tenant?: string; property?: string; pdf?: string };
  /** True when the initial property came with the initial tenant, and so follows the tenant. */
  isPropertyPrefilled?: boolean;
  remoteChanges?: LabelledValue[];
  /** `pdfUrl` is empty when an existing contract keeps its PDF. */
  onSubmit: (fields: Required<ContractFields>) => Promise<unknown>;
};

export function ContractForm({
  contractId,
  section,
  initialValues,
  initialTitles,
  isPropertyPrefilled = false,
  remoteChanges,
  onSubmit,
}: ContractFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  const form = useRecordForm<ContractValues>({ ...initialValues, pdfUrl: '' });
  const [accountId, propertyId] = useWatch({
    control: form.control,
    name: ['billingAccountId', 'propertyId'],
  });
  const propertyField = usePrefilledField(
    form,
    'propertyId',
    isPropertyPrefilled ? initialValues.propertyId : '',
  );
  const [selectedAccount, setSelectedAccount] = useState<BillingAccount | null>(null);
  const overlapLookup = useOverlapLookup();
  const { confirmation, requestConfirmation } = useConfirmation<Contract>();
  const mode = contractId === undefined ? 'new' : 'edit';

  function selectAccount(account: BillingAccount | null): void {
    setSelectedAccount(account);
    propertyField.suggestValue(account?.propertyId ?? '');
  }

  async function submitContract(values: ContractValues): Promise<void> {
    const fields = { ...values, propertyId: values.propertyId || null };
    if (OVERLAP_FIELDS.some(name => values[name] !== initialValues[name])) {
      const otherContract = await overlapLookup.mutateAsync({ ...fields, section, id: contractId });
      if (otherContract && !(await requestConfirmation(otherContract))) {
        return;
      }
    }
    await onSubmit(fields);
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t(`contracts.${mode}`)} subtitle={t(`sections.${section}`)} />}
      remoteChanges={remoteChanges}
      submitLabel={t(mode === 'new' ? 'contracts.add' : 'common.save')}
      onSubmit={submitContract}
    >
      <Card>
        <BillingAccountField
          control={form.control}
          name="billingAccountId"
          section={section}
          label={t('contracts.tenant')}
          initialTitle={initialTitles.tenant}
          onSelect={selectAccount}
          isRequired
        />
        <PropertyField
          control={form.control}
          name="propertyId"
          section={section}
          initialTitle={
            propertyId === selectedAccount?.propertyId
              ? selectedAccount.propertyLabel
              : initialTitles.property
          }
        />
        <FormTextField
          control={form.control}
          name="number"
          rules={{ isRequired: true, maxLength: limits.contractNumberMaxLength }}
          label={t('contracts.fields.number')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      <TermFields form={form} />
      <Card>
        <FormPdfField
          control={form.control}
          name="pdfUrl"
          label={t('contracts.fields.pdf')}
          savedFileName={initialTitles.pdf}
          isRequired={mode === 'new'}
        />
      </Card>
      {mode === 'new' && accountId !== '' && <TenantNotice accountId={accountId} />}
      {confirmation && (
        <ConfirmDialog
          isVisible
          title={t('contracts.overlap.title')}
          message={describeOverlap(confirmation.subject, calendar)}
          confirmLabel={t(`contracts.overlap.confirm.${mode}`)}
          confirmVariant="primary"
          dismissLabel={t('common.discardDialog.dismiss')}
          onConfirm={() => confirmation.resolve(true)}
          onDismiss={() => confirmation.resolve(false)}
        />
      )}
    </FormLayout>
  );
}
