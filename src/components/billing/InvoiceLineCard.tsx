import Trash2 from 'lucide-react-native/icons/trash-2';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { InvoiceFormValues } from '../../types/billing';
import { parseQuantity } from '../../utils/invoices/invoiceForm';
import { parseTypedAmount } from '../../utils/money';
import { Card, FormTextField, IconButton, Overline } from '../common';

type InvoiceLineCardProps = {
  control: Control<InvoiceFormValues>;
  index: number;
  isDiscount: boolean;
  onRemove: (() => void) | undefined;
};

export function InvoiceLineCard({
  control,
  index,
  isDiscount,
  onRemove,
}: InvoiceLineCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits, currency } = useServerConfig();
  const number = index + 1;

  /** Every line has the same visible labels, so a screen reader also gets the line's number. */
  function getLabelProps(label: string): { label: string; 'aria-label': string } {
    return { label, 'aria-label': t('billing.lines.fieldLabel', { label, number }) };
  }

  function validateQuantity(text: string): string | undefined {
    const quantity = parseQuantity(text);
    const limit = limits.invoiceLineMaxQuantity;
    return quantity && quantity <= limit
      ? undefined
      : t('billing.lines.invalidQuantity', { limit });
  }

  function validatePrice(text: string): string | undefined {
    return parseTypedAmount(text) ? undefined : t('billing.lines.invalidAmount');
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
              name={`lines.${index}.qty`}
              rules={{ isRequired: true, validate: validateQuantity }}
              inputMode="numeric"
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
            name={`lines.${index}.price`}
            rules={{ isRequired: true, validate: validatePrice }}
            inputMode="decimal"
            placeholder={t('billing.lines.pricePlaceholder')}
          />
        </View>
      </View>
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
