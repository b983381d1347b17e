import Trash2 from 'lucide-react-native/icons/trash-2';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { LineFormValues, LinesFormValues } from '../../../types/billing';
import {
  calculateLineAmount,
  isMeasuredLine,
  parseTaxRate,
} from '../../../utils/billing/invoiceForm';
import { countDecimalPlaces, parseTypedDecimal } from '../../../utils/billing/typedDecimals';
import { formatAmount, parseTypedAmount, toCents } from '../../../utils/money';
import { Card, FormTextField, IconButton, Overline } from '../../common';
import { DecimalReadings } from './DecimalReadings';

const NUMBER_FIELDS = ['quantity', 'unitPrice'] as const;

type InvoiceLineCardProps = {
  form: UseFormReturn<LinesFormValues>;
  index: number;
  initialLine: LineFormValues;
  hasTaxRate: boolean;
  onRemove: (() => void) | undefined;
};

export function InvoiceLineCard({
  form: { control, setValue },
  index,
  initialLine,
  hasTaxRate,
  onRemove,
}: InvoiceLineCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits, currency } = useServerConfig();
  // The form holds no value at the last index while a line is being removed.
  const line = useWatch({ control, name: `lines.${index}` }) ?? initialLine;
  const { isDiscount } = initialLine;
  const number = index + 1;

  /** Every line has the same visible labels, so a screen reader also gets the line's number. */
  function getLabelProps(label: string): { label: string; 'aria-label': string } {
    return { label, 'aria-label': t('billing.lines.fieldLabel', { label, number }) };
  }

  function getMeasuredHint(): string {
    const amount = calculateLineAmount(line);
    return toCents(amount) > 0
      ? t('billing.lines.measuredAmountHint', { amount: formatAmount(amount, currency) })
      : t('billing.lines.measuredHint');
  }

  function validateDecimal(text: string, formatMessage: string): string | undefined {
    const decimal = parseTypedDecimal(text);
    const limit = limits.measuredLineMaxDecimalCount;
    if (decimal === null) {
      return formatMessage;
    }
    return countDecimalPlaces(decimal) > limit
      ? t('billing.lines.tooPrecise', { limit })
      : undefined;
  }

  function validateQuantity(text: string): string | undefined {
    const quantity = parseTypedDecimal(text);
    const limit = limits.measuredLineMaxQuantity;
    return quantity === '0' || Number(quantity) > limit
      ? t('billing.lines.quantityOutOfRange', { limit })
      : validateDecimal(text, t('billing.lines.invalidQuantity'));
  }

  function validatePrice(text: string): string | undefined {
    const formatMessage = t('billing.lines.invalidAmount');
    return isDiscount && !parseTypedAmount(text)
      ? formatMessage
      : validateDecimal(text, formatMessage);
  }

  function validateTaxRate(text: string): string | undefined {
    return parseTaxRate(text) ? undefined : t('taxes.invalidRate');
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Overline>
          {isDiscount ? t('billing.lines.discount') : t('billing.lines.item', { number })}
        </Overline>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon={Trash2}
              label={t('billing.lines.remove', { number })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <FormTextField
        {...getLabelProps(t('billing.lines.description'))}
        control={control}
        name={`lines.${index}.title`}
        rules={{ isRequired: true, maxLength: limits.invoiceTitleMaxLength }}
        enterKeyHint="done"
      />
      <View style={styles.numbers}>
        {!isDiscount && (
          <View style={styles.quantity}>
            <FormTextField
              {...getLabelProps(t('billing.lines.quantity'))}
              control={control}
              name={`lines.${index}.quantity`}
              rules={{ isRequired: true, validate: validateQuantity }}
              inputMode="decimal"
              selectTextOnFocus
            />
          </View>
        )}
        <View style={styles.price}>
          <FormTextField
            {...getLabelProps(
              t(isDiscount ? 'billing.lines.amountOff' : 'billing.lines.price', { currency }),
            )}
            control={control}
            name={`lines.${index}.unitPrice`}
            rules={{ isRequired: true, validate: validatePrice }}
            inputMode="decimal"
            placeholder={t('billing.lines.pricePlaceholder')}
          />
        </View>
      </View>
      {!isDiscount &&
        NUMBER_FIELDS.map(name => (
          <DecimalReadings
            key={name}
            text={line[name]}
            onSelect={text => setValue(`lines.${index}.${name}`, text, { shouldValidate: true })}
          />
        ))}
      {!isDiscount && isMeasuredLine(line, limits.invoiceLineMaxQuantity) && (
        <FormTextField
          {...getLabelProps(t('billing.lines.unit'))}
          control={control}
          name={`lines.${index}.unit`}
          rules={{ maxLength: limits.measuredLineUnitMaxLength }}
          placeholder={t('billing.lines.unitPlaceholder')}
          hint={getMeasuredHint()}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      {hasTaxRate && (
        <FormTextField
          {...getLabelProps(t('taxes.rate'))}
          control={control}
          name={`lines.${index}.taxRate`}
          rules={{ validate: validateTaxRate }}
          hint={t('taxes.rateHint')}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  removeButton: { marginVertical: -spacing.md, marginRight: -spacing.xs },
  numbers: { flexDirection: 'row', gap: spacing.md },
  quantity: { flex: 2 },
  price: { flex: 3 },
});
