import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIssueConfirmation } from '../../hooks/billing/issuing/useIssueConfirmation';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useScheduleSavePreview } from '../../hooks/schedules/useScheduleMutations';
import type { BillingSection } from '../../types/billing';
import type { LabelledValue } from '../../types/forms';
import type { BillingSchedule, ScheduleFields, ScheduleFormValues } from '../../types/schedules';
import { getAccountKind } from '../../utils/memberships/memberships';
import { listClosedDates, toScheduleFields } from '../../utils/schedules/scheduleForm';
import { ImmediateIssuesDialog } from '../billing/issuing/ImmediateIssuesDialog';
import { InvoiceLineEditor } from '../billing/issuing/InvoiceLineEditor';
import {
  AppText,
  Card,
  FormChipField,
  FormLayout,
  FormTextField,
  ScreenHeader,
  SwitchRow,
} from '../common';
import { DueDateFields } from './DueDateFields';
import { RecipientFields } from './RecipientFields';
import { ScheduleFormTotal } from './ScheduleFormTotal';

const PRICE_KINDS = ['each', 'total'] as const;

type ScheduleFormProps = {
  section: BillingSection;
  /** Undefined for a new schedule. */
  schedule?: BillingSchedule;
  initialValues: ScheduleFormValues;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: ScheduleFields) => Promise<unknown>;
};

export function ScheduleForm({
  section,
  schedule,
  initialValues,
  remoteChanges,
  onSubmit,
}: ScheduleFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  const form = useRecordForm(initialValues);
  const { control } = form;
  const [dateKind, priceKind] = useWatch({ control, name: ['dateKind', 'priceKind'] });
  const { field: discountField } = useController({ control, name: 'isDiscountable' });
  const savePreview = useScheduleSavePreview();
  const { confirmIssues, issueDialogProps } = useIssueConfirmation();
  const closedDates = schedule ? listClosedDates(schedule) : [];

  async function submitSchedule(values: ScheduleFormValues): Promise<void> {
    const fields = toScheduleFields(values, closedDates, calendar);
    const preview = await savePreview.mutateAsync({ ...fields, section, scheduleId: schedule?.id });
    if (await confirmIssues(preview)) {
      await onSubmit(fields);
    }
  }

  return (
    <FormLayout
      form={form}
      fieldNames={{
        classIds: 'classes',
        billingAccountIds: 'billingAccounts',
        dueDates: dateKind === 'monthly' ? 'firstDueDate' : 'chosenDates',
        lines: 'lines.0.unitPrice',
      }}
      header={
        <ScreenHeader
          title={t(schedule ? 'schedules.edit' : 'schedules.new')}
          subtitle={t(`sections.${section}`)}
        />
      }
      summary={<ScheduleFormTotal control={control} closedPeriodCount={closedDates.length} />}
      remoteChanges={remoteChanges}
      submitLabel={t('common.save')}
      onSubmit={submitSchedule}
    >
      {closedDates.length > 0 && (
        <AppText variant="caption" color="mutedText">
          {t('schedules.form.editHint')}
        </AppText>
      )}
      <Card>
        <FormTextField
          control={control}
          name="title"
          rules={{ isRequired: true, maxLength: limits.invoiceTitleMaxLength }}
          label={t('billing.issue.titleLabel')}
          placeholder={t(`schedules.form.titlePlaceholder.${section}`)}
          hint={t('schedules.form.titleHint')}
          enterKeyHint="done"
        />
        <RecipientFields control={control} section={section} />
      </Card>
      <FormProvider {...form}>
        <InvoiceLineEditor />
      </FormProvider>
      <Card>
        <FormChipField
          control={control}
          name="priceKind"
          label={t('schedules.form.priceKind')}
          hint={priceKind === 'total' ? t('schedules.form.dividedHint') : undefined}
          options={PRICE_KINDS.map(value => ({
            value,
            label: t(`schedules.form.priceKinds.${value}`),
          }))}
        />
        <SwitchRow
          title={t('schedules.form.isDiscountable')}
          subtitle={t(`schedules.accounts.${getAccountKind(section)}.discountHint`)}
          isOn={discountField.value}
          onChange={discountField.onChange}
        />
      </Card>
      <DueDateFields control={control} closedDates={closedDates} />
      {issueDialogProps && <ImmediateIssuesDialog {...issueDialogProps} />}
    </FormLayout>
  );
}
