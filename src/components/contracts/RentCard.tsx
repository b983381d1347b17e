import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRentStatus } from '../../hooks/contracts/useRent';
import type { Contract, Rent } from '../../types/contracts';
import { describeDueDay, getCurrentRentMonth, getMonthlyAmount } from '../../utils/contracts/rent';
import { getMonth } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  Amount,
  AppText,
  Button,
  ButtonRow,
  Card,
  DetailRow,
  Divider,
  IconButton,
  Overline,
} from '../common';

type RentCardProps = { contract: Contract; rent: Rent; canEdit: boolean };

export function RentCard({ contract, rent, canEdit }: RentCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const nextPayment = useRentStatus(contract).data?.nextPayment;
  const { id: contractId, endDate } = contract;
  const lastRentDate = contract.lastRentDate ?? endDate;
  const currentMonth = getCurrentRentMonth(lastRentDate, calendar);
  const futureChanges = rent.changes.filter(
    ({ month }) => month > currentMonth && month <= getMonth(lastRentDate),
  );
  const invoiceId = nextPayment?.invoiceId;
  const isOverdue = Boolean(invoiceId && nextPayment.dueDate < calendar.getToday());

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.figures}>
          <Overline>{t('rent.monthly')}</Overline>
          <Amount
            amount={getMonthlyAmount(rent, currentMonth)}
            currency={currency}
            variant="title"
            color="link"
          />
          <AppText variant="caption" color="mutedText">
            {joinDetails(
              describeDueDay(rent),
              rent.taxRate && t('taxes.included', { rate: rent.taxRate }),
            )}
          </AppText>
        </View>
        {canEdit && (
          <IconButton
            icon={Pencil}
            label={t('rent.edit')}
            onPress={() => navigation.navigate('EditRent', { contractId })}
          />
        )}
      </View>
      <Divider />
      {nextPayment && (
        <DetailRow
          label={t(isOverdue ? 'rent.overduePayment' : 'rent.nextPayment')}
          value={t('rent.paymentDue', {
            amount: formatAmount(nextPayment.amount, currency),
            date: calendar.formatShortDate(nextPayment.dueDate),
          })}
          valueColor={isOverdue ? 'danger' : undefined}
        />
      )}
      {futureChanges.map(({ month, amount }) => (
        <DetailRow
          key={month}
          label={t('rent.changeFrom', { month: calendar.formatMonthName(month) })}
          value={t('schedules.price.monthly', { amount: formatAmount(amount, currency) })}
        />
      ))}
      {lastRentDate < endDate && (
        <DetailRow label={t('rent.lastDay')} value={calendar.formatDate(lastRentDate)} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('rent.allMonths')}
          onPress={() => navigation.navigate('RentPeriods', { contractId })}
        />
        {invoiceId ? (
          <Button
            variant="secondary"
            label={t('rent.viewInvoice')}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  figures: { flex: 1, gap: 2 },
});
