import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceFormValues } from '../../../types/billing';
import { EMPTY_LINE } from '../../../utils/billing/invoiceForm';
import { AppText, Button, ButtonRow } from '../../common';
import { InvoiceLineCard } from './InvoiceLineCard';

type InvoiceLineEditorProps = { form: UseFormReturn<InvoiceFormValues> };

export function InvoiceLineEditor({ form }: InvoiceLineEditorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  return (
    <>
      {fields.map(({ id, ...line }, index) => (
        <InvoiceLineCard
          key={id}
          form={form}
          index={index}
          initialLine={line}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < limits.invoiceLineMaxCount ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('billing.lines.addItem')}
            onPress={() => append(EMPTY_LINE)}
          />
          <Button
            variant="secondary"
            icon={Minus}
            label={t('billing.lines.addDiscount')}
            onPress={() => append({ ...EMPTY_LINE, isDiscount: true })}
          />
        </ButtonRow>
      ) : (
        <AppText variant="caption" color="mutedText" align="center">
          {t('billing.lines.limitReached', { limit: limits.invoiceLineMaxCount })}
        </AppText>
      )}
    </>
  );
}
