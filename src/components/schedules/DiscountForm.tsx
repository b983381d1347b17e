import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useBillingAccount } from '../../hooks/memberships/useBillingAccounts';
import type { LabelledValue } from '../../types/forms';
import type { Discount, DiscountFields } from '../../types/schedules';
import {
  getDiscountValues,
  parseTypedPercent,
  toDiscountFields,
} from '../../utils/schedules/discounts';
import { joinDetails } from '../../utils/text';
import { AmountField } from '../billing/collection/AmountField';
import {
  AppText,
  Button,
  Card,
  FormDateField,
  FormLayout,
  FormTextField,
  ScreenHeader,
  SegmentedControl,
} from '../common';

const DISCOUNT_KINDS = ['percent', 'amount'] as const;
const DATE_FIELDS = ['startDate', 'endDate'] as const;

type DiscountFormProps = {
  accountId: string;
  /** Undefined for a new discount. */
  discount?: Discount;
  headerAction?: ReactNode;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: DiscountFields) => Promise<unknown>;
};

export function DiscountForm({
  accountId,
  discount,
  headerAction,
  remoteChanges,
  onSubmit,
}: DiscountFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const { data: account } = useBillingAccount(accountId);
  const form = useRecordForm(getDiscountValues(discount));
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const dates = useWatch({ control, name: DATE_FIELDS });

  function validatePercent(text: string): string | undefined {
    return parseTypedPercent(text) ? undefined : t('fieldErrors.invalid_percent');
  }

  function clearDates(): void {
    DATE_FIELDS.forEach(name =>
      form.setValue(name, '', { shouldDirty: true, shouldValidate: true }),
    );
  }

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(discount ? 'discounts.edit' : 'discounts.new')}
          subtitle={joinDetails(account?.name, account?.className)}
          action={headerAction}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={t(discount ? 'common.save' : 'discounts.submit')}
      onSubmit={values => onSubmit(toDiscountFields(values))}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          rules={{ isRequired: true, maxLength: limits.invoiceTitleMaxLength }}
          label={t('discounts.form.title')}
          placeholder={
            account?.section === 'school' ? t('discounts.form.titlePlaceholder') : undefined
          }
          hint={t('discounts.form.titleHint')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus(kindField.value)}
        />
        <SegmentedControl
          label={t('discounts.discount')}
          options={DISCOUNT_KINDS.map(value => ({
            value,
            label: t(`discounts.form.kinds.${value}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
        {kindField.value === 'amount' ? (
          <AmountField control={control} name="amount" hint={t('discounts.form.amountHint')} />
        ) : (
          <FormTextField
            control={control}
            name="percent"
            rules={{ isRequired: true, validate: validatePercent }}
            label={t('discounts.form.percent')}
            hint={t('discounts.form.percentHint')}
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
      </Card>
      <Card title={t('discounts.form.optionalDates')}>
        {DATE_FIELDS.map(name => (
          <FormDateField
            key={name}
            control={control}
            name={name}
            label={t(`discounts.form.${name}`)}
            hasYearButtons
          />
        ))}
        {dates.some(Boolean) && (
          <Button variant="text" label={t('discounts.form.clearDates')} onPress={clearDates} />
        )}
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t('discounts.form.explanation')}
      </AppText>
    </FormLayout>
  );
}
