import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { OpenInvoice, PaymentFormValues } from '../../../types/collection';
import { formatAmount, parseTypedAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { AppText, ListRow, TextBox } from '../../common';

const INPUT_WIDTH = 116;

type AllocationFieldProps = {
  control: Control<PaymentFormValues>;
  invoice: OpenInvoice;
  accountName: string | null;
};

/** The part of a payment that goes to `invoice`. It can be empty. */
export function AllocationField({
  control,
  invoice,
  accountName,
}: AllocationFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({
    control,
    name: `choice.typedAmounts.${invoice.id}`,
    defaultValue: '',
    rules: {
      validate: text =>
        text.trim() === '' || parseTypedAmount(text) !== null || t('billing.lines.invalidAmount'),
    },
  });
  const dueText = t('collection.allocation.due', {
    amount: formatAmount(invoice.amountDue, currency),
    date: calendar.formatShortDate(invoice.dueDate),
  });

  return (
    <View style={styles.field}>
      <ListRow
        title={invoice.title}
        titleVariant="label"
        subtitle={joinDetails(accountName, dueText)}
        trailing={
          <View style={[styles.input, { width: INPUT_WIDTH * fontScale }]}>
            <TextBox
              ref={field.ref}
              label={t('collection.allocation.fieldLabel', {
                title: invoice.title,
                number: invoice.number,
              })}
              placeholder={t('billing.lines.pricePlaceholder')}
              inputMode="decimal"
              selectTextOnFocus
              value={field.value}
              onChangeText={field.onChange}
              isInvalid={fieldState.invalid}
            />
          </View>
        }
      />
      {fieldState.error && (
        <AppText role="alert" variant="captionMedium" color="danger" align="right">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { maxWidth: '100%' },
});
