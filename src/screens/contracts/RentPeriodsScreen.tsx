import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useContract } from '../../hooks/contracts/useContracts';
import { useRentPeriods } from '../../hooks/contracts/useRent';
import type { ScreenProps } from '../../types/navigation';

export function RentPeriodsScreen({ route }: ScreenProps<'RentPeriods'>): React.JSX.Element {
  const { t } = useTranslation();
  const { contractId } = route.params;
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { data: contract } = useContract(contractId);
  const periodsQuery = useRentPeriods(contractId);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('rent.periods.title')}
          subtitle={contract?.property?.label ?? contract?.number}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={periodsQuery}
        renderItem={({ month, dueDate, amount }) => (
          <Card>
            <ListRow
              title={calendar.formatMonth(month)}
              subtitle={t('schedules.periods.planned', {
                date: calendar.formatDayAndMonth(dueDate),
              })}
              trailing={
                <Amount amount={amount} currency={currency} variant="button" color="link" />
              }
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={t('rent.periods.emptyTitle')}
            message={t('rent.periods.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
