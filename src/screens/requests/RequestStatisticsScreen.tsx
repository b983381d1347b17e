import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../components/billing/reports/PeriodPicker';
import {
  QueryFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
  UnavailableScreen,
} from '../../components/common';
import { StatisticsCards } from '../../components/requests/statistics/StatisticsCards';
import { TargetList } from '../../components/requests/statistics/TargetList';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRefreshRequests } from '../../hooks/requests/useRefreshRequests';
import { useRequestStatistics } from '../../hooks/requests/useRequestTargets';
import type { ScreenProps } from '../../types/navigation';
import { getMonth } from '../../utils/dates';
import { isManager } from '../../utils/memberships/memberships';

export function RequestStatisticsScreen({
  route,
}: ScreenProps<'RequestStatistics'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const calendar = useCalendar();
  const { section } = route.params;
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? getMonth(calendar.getToday());
  const statisticsQuery = useRequestStatistics(section, month);
  const refreshRequests = useRefreshRequests();

  if (!isManager(user, section)) {
    return <UnavailableScreen title={t('requestStatistics.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={calendar.formatMonth(month)}
          subtitle={t('requestStatistics.subtitle', { section: t(`sections.${section}`) })}
          action={<PeriodPicker month={month} offersAllTime={false} onChange={setSelectedMonth} />}
        />
      }
      onRefresh={refreshRequests}
    >
      {statisticsQuery.data ? (
        <>
          <StaleDataBanner query={statisticsQuery} />
          <StatisticsCards statistics={statisticsQuery.data} />
          <TargetList section={section} />
        </>
      ) : (
        <QueryFallback query={statisticsQuery} />
      )}
    </ScreenLayout>
  );
}
