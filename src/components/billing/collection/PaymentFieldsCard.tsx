import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useIsLargeText } from '../../../hooks/common/useIsLargeText';
import type { PaymentFormValues } from '../../../types/collection';
import { AppText, Card, FormDateField } from '../../common';
import { AmountField } from './AmountField';
import { MethodField } from './MethodField';

type PaymentFieldsCardProps = { control: Control<PaymentFormValues>; firstOpenDate: string | null };

export function PaymentFieldsCard({
  control,
  firstOpenDate,
}: PaymentFieldsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isLargeText = useIsLargeText();
  const paidOn = useWatch({ control, name: 'paidOn' });
  const cellStyle = !isLargeText && styles.cell;

  return (
    <Card>
      <MethodField control={control} name="method" methods={['bank_transfer', 'cash']} />
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <View style={cellStyle}>
          <AmountField control={control} name="amount" />
        </View>
        <View style={cellStyle}>
          <FormDateField
            control={control}
            name="paidOn"
            label={t('collection.payment.paidOn')}
            maxDate={calendar.getToday()}
            isRequired
          />
        </View>
      </View>
      {firstOpenDate !== null && paidOn < firstOpenDate && (
        <AppText variant="caption" color="mutedText">
          {t('collection.payment.closedMonth', {
            closedMonth: calendar.formatMonthName(paidOn),
            openMonth: calendar.formatMonthName(firstOpenDate),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
