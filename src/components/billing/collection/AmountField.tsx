import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { isPositiveAmount, parseTypedAmount } from '../../../utils/money';
import { FormTextField } from '../../common';

type AmountFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** "Amount" with the currency by default. */
  label?: string;
  hint?: string;
};

/**
 * A positive amount. Only the server checks its maximum: after a lost response the maximum has
 * changed, and the repeated request must still be sent.
 */
export function AmountField<Values extends FieldValues>(
  fieldProps: AmountFieldProps<Values>,
): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();

  function validateAmount(text: string): string | undefined {
    const amount = parseTypedAmount(text);
    if (amount === null) {
      return t('billing.lines.invalidAmount');
    }
    return isPositiveAmount(amount) ? undefined : t('fieldErrors.amount_not_positive');
  }

  return (
    <FormTextField
      label={t('collection.amount', { currency })}
      {...fieldProps}
      placeholder={t('billing.lines.pricePlaceholder')}
      inputMode="decimal"
      selectTextOnFocus
      rules={{ isRequired: true, validate: validateAmount }}
    />
  );
}
