import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClassInvoicesDialog } from '../../../components/billing/issuing/ClassInvoicesDialog';
import { DuplicateInvoicesSheet } from '../../../components/billing/issuing/DuplicateInvoicesSheet';
import { InvoiceFormTotal } from '../../../components/billing/issuing/InvoiceFormTotal';
import { InvoiceLineEditor } from '../../../components/billing/issuing/InvoiceLineEditor';
import {
  Card,
  FormDateField,
  FormLayout,
  FormTextField,
  ScreenHeader,
  SegmentedControl,
  UnavailableScreen,
} from '../../../components/common';
import { BillingAccountField } from '../../../components/memberships/BillingAccountField';
import { ClassField } from '../../../components/memberships/ClassField';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useIssueInvoices } from '../../../hooks/billing/issuing/useIssuing';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useConfirmation } from '../../../hooks/common/useConfirmation';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type {
  DuplicateInvoices,
  DuplicatePolicy,
  InvoiceBatch,
  InvoiceFormValues,
  RecipientKind,
} from '../../../types/billing';
import type { SchoolClass } from '../../../types/memberships';
import type { ScreenProps } from '../../../types/navigation';
import {
  EMPTY_LINE,
  sumLines,
  toDraftLine,
  validateTotal,
} from '../../../utils/billing/invoiceForm';
import { isManager } from '../../../utils/memberships/memberships';
import { formatAmount } from '../../../utils/money';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { showToast } from '../../../utils/toasts';

const DEFAULT_PAYMENT_TERM_DAYS = 14;
const RECIPIENT_KINDS = ['account', 'class'] as const;

export function NewInvoiceScreen({
  route,
  navigation,
}: ScreenProps<'NewInvoice'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { section, accountId, accountName } = route.params;
  const { limits, currency } = useServerConfig();
  const calendar = useCalendar();
  const [recipientKind, setRecipientKind] = useState<RecipientKind>('account');
  const classDialog = useConfirmation<SchoolClass>();
  const duplicatesSheet = useConfirmation<DuplicateInvoices, DuplicatePolicy>();
  const issueInvoices = useIssueInvoices({
    confirmClass: classDialog.requestConfirmation,
    selectDuplicatePolicy: duplicatesSheet.requestConfirmation,
  });
  const form = useForm<InvoiceFormValues>({
    defaultValues: {
      recipientId: accountId ?? '',
      title: '',
      dueDate: calendar.addDays(calendar.getToday(), DEFAULT_PAYMENT_TERM_DAYS),
      lines: [EMPTY_LINE],
    },
  });
  const { control } = form;
  const recipientProps = { control, name: 'recipientId', isRequired: true } as const;

  function selectRecipientKind(kind: RecipientKind): void {
    if (kind !== recipientKind) {
      form.resetField('recipientId');
      setRecipientKind(kind);
    }
  }

  function showIssuedBatch({ kind, firstInvoice, invoiceCount, totalAmount }: InvoiceBatch): void {
    if (kind === 'account') {
      showToast(t('billing.issue.done', { number: firstInvoice.number }));
      replaceScreen(navigation, 'InvoiceDetail', { invoiceId: firstInvoice.id });
    } else {
      const total = formatAmount(totalAmount, currency);
      showToast(t('billing.issue.classDone', { count: invoiceCount, total }));
      closeScreen(navigation);
    }
  }

  async function submitInvoice({ lines, ...values }: InvoiceFormValues): Promise<void> {
    const totalError = validateTotal(sumLines(lines));
    if (totalError) {
      showToast(totalError, 'danger');
      return;
    }
    const batch = await issueInvoices({ ...values, recipientKind, lines: lines.map(toDraftLine) });
    if (batch) {
      showIssuedBatch(batch);
    }
  }

  if (!isManager(user, section)) {
    return <UnavailableScreen title={t('billing.issue.title')} />;
  }
  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('billing.issue.title')} subtitle={t(`sections.${section}`)} />}
      summary={
        <InvoiceFormTotal control={control} label={t(`billing.issue.${recipientKind}.total`)} />
      }
      submitLabel={t(`billing.issue.${recipientKind}.submit`)}
      onSubmit={submitInvoice}
    >
      <Card>
        {section === 'school' && !accountId && (
          <SegmentedControl
            label={t('billing.issue.recipient')}
            options={RECIPIENT_KINDS.map(value => ({
              value,
              label: t(`billing.issue.${value}.option`),
            }))}
            value={recipientKind}
            onChange={selectRecipientKind}
          />
        )}
        {recipientKind === 'class' ? (
          <ClassField {...recipientProps} label={t('billing.issue.classLabel')} />
        ) : (
          <BillingAccountField
            {...recipientProps}
            section={section}
            initialTitle={accountName}
            label={t(`billing.issue.accountLabel.${section}`)}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          rules={{ isRequired: true, maxLength: limits.invoiceTitleMaxLength }}
          label={t('billing.issue.titleLabel')}
          placeholder={t(`billing.issue.titlePlaceholder.${section}`)}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('lines.0.title')}
        />
        <FormDateField
          control={control}
          name="dueDate"
          label={t('billing.issue.dueDate')}
          minDate={calendar.getToday()}
          isRequired
        />
      </Card>
      <FormProvider {...form}>
        <InvoiceLineEditor />
      </FormProvider>
      {classDialog.confirmation && (
        <ClassInvoicesDialog
          schoolClass={classDialog.confirmation.subject}
          invoiceAmount={sumLines(form.getValues('lines'))}
          onResolve={classDialog.confirmation.resolve}
        />
      )}
      {duplicatesSheet.confirmation && (
        <DuplicateInvoicesSheet
          duplicates={duplicatesSheet.confirmation.subject}
          recipientKind={recipientKind}
          onResolve={duplicatesSheet.confirmation.resolve}
        />
      )}
    </FormLayout>
  );
}
