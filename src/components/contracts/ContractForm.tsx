import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Section } from '../../types/api';
import type { ContractFields, ContractValues } from '../../types/contracts';
import type { BillingAccount } from '../../types/memberships';
import { AppText, Card, FormLayout, FormPdfField, FormTextField, ScreenHeader } from '../common';
import { BillingAccountField } from '../memberships/BillingAccountField';
import { PropertyField } from '../properties/PropertyField';
import { TermFields } from './TermFields';

type ContractFormProps = {
  mode: 'new' | 'edit';
  section: Section;
  initialValues: Omit<ContractValues, 'pdfUrl'>;
  /** The names of the records that the form starts with. */
  initialTitles: { tenant?: string; property?: string; pdf?: string };
  /** `pdfUrl` is empty when an existing contract keeps its PDF. */
  onSubmit: (fields: Required<ContractFields>) => Promise<unknown>;
};

export function ContractForm({
  mode,
  section,
  initialValues,
  initialTitles,
  onSubmit,
}: ContractFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useForm<ContractValues>({ defaultValues: { ...initialValues, pdfUrl: '' } });
  const [prefillAccount, setPrefillAccount] = useState<BillingAccount | null>(null);

  /** Never replaces a property that the manager chose. */
  function prefillProperty(account: BillingAccount | null): void {
    const propertyId = form.getValues('propertyId');
    if (propertyId === '' || propertyId === prefillAccount?.propertyId) {
      form.setValue('propertyId', account?.propertyId ?? '');
      setPrefillAccount(account);
    }
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t(`contracts.${mode}`)} subtitle={t(`sections.${section}`)} />}
      submitLabel={t(mode === 'new' ? 'contracts.add' : 'common.save')}
      onSubmit={values => onSubmit({ ...values, propertyId: values.propertyId || null })}
    >
      <Card>
        <BillingAccountField
          control={form.control}
          name="billingAccountId"
          section={section}
          label={t('contracts.tenant')}
          initialTitle={initialTitles.tenant}
          onSelect={prefillProperty}
          isRequired
        />
        <PropertyField
          key={prefillAccount?.id}
          control={form.control}
          name="propertyId"
          section={section}
          initialTitle={prefillAccount?.propertyLabel ?? initialTitles.property}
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
          initialFileName={initialTitles.pdf}
          isRequired={mode === 'new'}
        />
      </Card>
      {mode === 'new' && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('contracts.notifyHint')}
        </AppText>
      )}
    </FormLayout>
  );
}
