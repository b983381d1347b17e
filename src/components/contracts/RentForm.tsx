import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIssueConfirmation } from '../../hooks/billing/issuing/useIssueConfirmation';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRentSavePreview } from '../../hooks/contracts/useRent';
import type { Contract, RentFields, RentFormValues } from '../../types/contracts';
import type { LabelledValue } from '../../types/forms';
import { parseTaxRate } from '../../utils/billing/invoiceForm';
import {
  getRentValues,
  LAST_DUE_DAY,
  listSelectableMonths,
  toRentFields,
} from '../../utils/contracts/rent';
import { getMonth } from '../../utils/dates';
import { validateCount } from '../../utils/validation';
import { AmountField } from '../billing/collection/AmountField';
import { ImmediateIssuesDialog } from '../billing/issuing/ImmediateIssuesDialog';
import {
  AppText,
  Button,
  Card,
  FormLayout,
  FormSelectField,
  FormTextField,
  ScreenHeader,
} from '../common';
import { RentChangeFields } from './RentChangeFields';

type RentFormProps = {
  contract: Contract;
  headerAction: ReactNode;
  remoteChanges: LabelledValue[];
  onSubmit: (fields: RentFields) => Promise<unknown>;
};

export function RentForm({
  contract,
  headerAction,
  remoteChanges,
  onSubmit,
}: RentFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency, limits } = useServerConfig();
  const form = useRecordForm(getRentValues(contract, calendar));
  const { control } = form;
  const [isTaxRequested, setIsTaxRequested] = useState(false);
  const savePreview = useRentSavePreview(contract.id);
  const { confirmIssues, issueDialogProps } = useIssueConfirmation();
  const monthOptions = listSelectableMonths(contract, calendar).map(month => ({
    value: month,
    label: calendar.formatMonth(month),
  }));
  const firstMonth = useWatch({ control, name: 'firstMonth' });
  const currentMonth = getMonth(calendar.getToday());
  const skipsCurrentMonth =
    !contract.rent && getMonth(contract.startDate) <= currentMonth && currentMonth < firstMonth;

  async function submitRent(values: RentFormValues): Promise<void> {
    const fields = toRentFields(values);
    const preview = await savePreview.mutateAsync(fields);
    if (await confirmIssues(preview)) {
      await onSubmit(fields);
    }
  }

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(contract.rent ? 'rent.edit' : 'rent.setUp')}
          subtitle={contract.tenantName}
          action={headerAction}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={t('common.save')}
      onSubmit={submitRent}
    >
      <Card>
        <AmountField
          control={control}
          name="amount"
          label={t('rent.form.amount', { currency })}
          hint={t(
            contract.rent?.changes.length ? 'rent.form.baseAmountHint' : 'rent.form.amountHint',
          )}
        />
        <FormTextField
          control={control}
          name="dueDay"
          rules={{ isRequired: true, validate: text => validateCount(text, LAST_DUE_DAY) }}
          label={t('rent.form.dueDay')}
          hint={t('rent.form.dueDayHint', { leadDayCount: limits.defaultLeadDayCount })}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormSelectField
          control={control}
          name="firstMonth"
          label={t('rent.form.firstMonth')}
          hint={
            skipsCurrentMonth
              ? t('rent.form.skippedMonthHint', { month: calendar.formatMonth(currentMonth) })
              : t('rent.form.firstMonthHint')
          }
          options={monthOptions}
          isRequired
        />
        {isTaxRequested || contract.rent?.taxRate ? (
          <FormTextField
            control={control}
            name="taxRate"
            rules={{ validate: text => (parseTaxRate(text) ? undefined : t('taxes.invalidRate')) }}
            label={t('taxes.rate')}
            hint={t('taxes.rateHint')}
            inputMode="decimal"
            selectTextOnFocus
          />
        ) : (
          <Button
            variant="text"
            label={t('rent.form.addTax')}
            onPress={() => setIsTaxRequested(true)}
          />
        )}
      </Card>
      <RentChangeFields control={control} monthOptions={monthOptions} />
      <AppText variant="caption" color="mutedText" align="center">
        {t('rent.form.explanation')}
      </AppText>
      {issueDialogProps && <ImmediateIssuesDialog {...issueDialogProps} />}
    </FormLayout>
  );
}
