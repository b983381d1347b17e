import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { LinesFormValues } from '../../../types/billing';
import { EMPTY_LINE } from '../../../utils/billing/invoiceForm';
import { AppText, Button, ButtonRow } from '../../common';
import { InvoiceLineCard } from './InvoiceLineCard';

/** Edits the `lines` of the enclosing FormProvider's form. */
export function InvoiceLineEditor(): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useFormContext<LinesFormValues>();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const [hasTaxRates, setHasTaxRates] = useState(false);
  const isTaxed = useWatch({
    control: form.control,
    name: 'lines',
    compute: lines => lines.some(line => line.taxRate !== ''),
  });
  // A saved line can have a rate. The fields then stay visible while the user retypes it.
  if (isTaxed && !hasTaxRates) {
    setHasTaxRates(true);
  }

  /** A new line starts with the tax rate of the line above it. */
  function addLine({ isDiscount }: { isDiscount: boolean }): void {
    const taxRate = form.getValues(`lines.${fields.length - 1}.taxRate`);
    append({ ...EMPTY_LINE, isDiscount, taxRate });
  }

  function removeTaxRates(): void {
    fields.forEach((_line, index) => {
      form.setValue(`lines.${index}.taxRate`, '', { shouldValidate: true });
    });
    setHasTaxRates(false);
  }

  return (
    <>
      {fields.map(({ id, ...line }, index) => (
        <InvoiceLineCard
          key={id}
          form={form}
          index={index}
          initialLine={line}
          hasTaxRate={hasTaxRates}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < limits.invoiceLineMaxCount ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('billing.lines.addItem')}
            onPress={() => addLine({ isDiscount: false })}
          />
          <Button
            variant="secondary"
            icon={Minus}
            label={t('billing.lines.addDiscount')}
            onPress={() => addLine({ isDiscount: true })}
          />
        </ButtonRow>
      ) : (
        <AppText variant="caption" color="mutedText" align="center">
          {t('billing.lines.limitReached', { limit: limits.invoiceLineMaxCount })}
        </AppText>
      )}
      <Button
        variant="text"
        label={t(hasTaxRates ? 'taxes.remove' : 'taxes.add')}
        onPress={hasTaxRates ? removeTaxRates : () => setHasTaxRates(true)}
      />
    </>
  );
}
