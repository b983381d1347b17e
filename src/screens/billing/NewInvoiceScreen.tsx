import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClassInvoicesDialog } from '../../components/billing/ClassInvoicesDialog';
import { InvoiceFormTotal } from '../../components/billing/InvoiceFormTotal';
import { InvoiceLineEditor } from '../../components/billing/InvoiceLineEditor';
import {
  Card,
  FormDateField,
  FormLayout,
  FormTextField,
  ScreenHeader,
  SegmentedControl,
  UnavailableScreen,
} from '../../components/common';
import { BillingAccountField } from '../../components/memberships/BillingAccountField';
import { ClassField } from '../../components/memberships/ClassField';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useIssueClassInvoices, useIssueInvoice } from '../../hooks/billing/useIssuing';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ScreenProps } from '../../navigation/types';
import type { InvoiceDraft, InvoiceFormValues } from '../../types/billing';
import type { SchoolClass } from '../../types/memberships';
import {
  EMPTY_LINE,
  matchesDraft,
  sumDraftLines,
  toDraftLines,
  validateTotal,
} from '../../utils/invoices/invoiceForm';
import { isManager } from '../../utils/memberships/memberships';
import { formatAmount, multiplyAmount } from '../../utils/money';
import { closeScreen, replaceScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

const DEFAULT_PAYMENT_TERM_DAYS = 14;
const RECIPIENT_KINDS = ['account', 'class'] as const;

type RecipientKind = (typeof RECIPIENT_KINDS)[number];

export function NewInvoiceScreen({
  route,
  navigation,
}: ScreenProps<'NewInvoice'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { section } = route.params;
  const { limits, currency } = useServerConfig();
  const calendar = useCalendar();
  const [recipientKind, setRecipientKind] = useState<RecipientKind>('account');
  const { question, requestConfirmation } = useConfirmation<SchoolClass>();
  const issueInvoice = useIssueInvoice();
  const issueClassInvoices = useIssueClassInvoices(requestConfirmation);
  const form = useForm<InvoiceFormValues>({
    defaultValues: {
      recipientId: '',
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

  async function issueToAccount(billingAccountId: string, draft: InvoiceDraft): Promise<void> {
    const invoice = await issueInvoice.mutateAsync({ ...draft, billingAccountId });
    // A retry after a lost response returns the first invoice, even if the form has changed since.
    if (invoice.billingAccountId === billingAccountId && matchesDraft(invoice, draft)) {
      showToast(t('billing.issue.done', { number: invoice.number }));
    } else {
      showToast(t('billing.issue.changesIgnored', { number: invoice.number }), 'danger');
    }
    replaceScreen(navigation, 'InvoiceDetail', { invoiceId: invoice.id });
  }

  async function issueToClass(classId: string, draft: InvoiceDraft): Promise<void> {
    const issued = await issueClassInvoices.mutateAsync({ ...draft, classId });
    if (!issued) {
      return;
    }
    const { invoiceCount: count, totalAmount } = issued;
    const total = formatAmount(totalAmount, currency);
    if (totalAmount === multiplyAmount(sumDraftLines(draft.lines), count)) {
      showToast(t('billing.issue.classDone', { count, total }));
    } else {
      showToast(t('billing.issue.classChangesIgnored', { total }), 'danger');
    }
    closeScreen(navigation);
  }

  async function submitInvoice({ recipientId, ...values }: InvoiceFormValues): Promise<void> {
    const draft = { ...values, lines: toDraftLines(values.lines) };
    const totalError = validateTotal(sumDraftLines(draft.lines));
    if (totalError) {
      showToast(totalError, 'danger');
    } else if (recipientKind === 'class') {
      await issueToClass(recipientId, draft);
    } else {
      await issueToAccount(recipientId, draft);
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
        {section === 'school' && (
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
      <InvoiceLineEditor control={control} />
      {question && (
        <ClassInvoicesDialog
          schoolClass={question.subject}
          invoiceAmount={sumDraftLines(toDraftLines(form.getValues('lines')))}
          onAnswer={question.answer}
        />
      )}
    </FormLayout>
  );
}
