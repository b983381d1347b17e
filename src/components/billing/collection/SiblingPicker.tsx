import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { PaymentFormValues, Receivables } from '../../../types/collection';
import { sumAmountDue } from '../../../utils/billing/paymentPlan';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { AppText, BottomSheet, Icon, OptionRow, Touchable } from '../../common';

type SiblingPickerProps = { control: Control<PaymentFormValues>; receivables: Receivables };

/** Chooses the other accounts whose invoices a payment can pay. */
export function SiblingPicker({ control, receivables }: SiblingPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control, name: 'choice.siblingIds' });
  const { section, siblings, invoices } = receivables;
  const canAdd = siblings.some(({ id }) => !field.value.includes(id));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function toggleSibling(siblingId: string): void {
    field.onChange(
      field.value.includes(siblingId)
        ? field.value.filter(id => id !== siblingId)
        : [...field.value, siblingId],
    );
    setIsOpen(false);
  }

  return (
    <>
      <Touchable onPress={openSheet} style={styles.link}>
        <Icon icon={canAdd ? Plus : UsersRound} color="link" size={18} />
        <AppText variant="label" color="link" style={styles.label}>
          {t(`collection.siblings.${section}.${canAdd ? 'add' : 'title'}`)}
        </AppText>
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title={t(`collection.siblings.${section}.title`)}
        onDismiss={() => setIsOpen(false)}
      >
        {siblings.map(({ id, name, className }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={name}
            subtitle={joinDetails(
              className,
              t('collection.siblings.due', {
                amount: formatAmount(sumAmountDue(invoices, id), currency),
              }),
            )}
            isSelected={field.value.includes(id)}
            onPress={() => toggleSibling(id)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
