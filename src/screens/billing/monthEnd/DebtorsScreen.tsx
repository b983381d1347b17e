import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { DebtorCard } from '../../../components/billing/monthEnd/DebtorCard';
import { EmptyState, PagedList, ScreenHeader, ScreenLayout } from '../../../components/common';
import { useDebtors } from '../../../hooks/billing/monthEnd/useMonthReport';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { ScreenProps } from '../../../types/navigation';

export function DebtorsScreen({ route, navigation }: ScreenProps<'Debtors'>): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { section, month } = route.params;
  const debtorsQuery = useDebtors({ section, month });
  const today = calendar.getToday();
  const asOfDate = today.startsWith(month)
    ? today
    : calendar.addDays(`${calendar.addMonths(month, 1)}-01`, -1);
  const subtitle = t('monthEnd.debtorsOn', {
    section: t(`sections.${section}`),
    date: calendar.formatDate(asOfDate),
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('monthEnd.whoOwes')} subtitle={subtitle} />}
      isScrollable={false}
    >
      <PagedList
        query={debtorsQuery}
        renderItem={debtor => (
          <DebtorCard
            debtor={debtor}
            onPress={() => navigation.navigate('Statement', { accountId: debtor.accountId })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Check}
            tone="success"
            title={t('monthEnd.noDebtsTitle')}
            message={t('monthEnd.noDebtsMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
