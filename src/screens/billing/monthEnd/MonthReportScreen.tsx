import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../../components/billing/monthEnd/BalanceCard';
import { BreakdownCards } from '../../../components/billing/monthEnd/BreakdownCards';
import { DebtsCard } from '../../../components/billing/monthEnd/DebtsCard';
import { MonthStatusButton } from '../../../components/billing/monthEnd/MonthStatusButton';
import { ExportButton } from '../../../components/billing/reports/ExportButton';
import { PeriodPicker } from '../../../components/billing/reports/PeriodPicker';
import {
  Banner,
  QueryFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
  UnavailableScreen,
} from '../../../components/common';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useEntryExport, useMonthReport } from '../../../hooks/billing/monthEnd/useMonthReport';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { ScreenProps } from '../../../types/navigation';
import { isManager } from '../../../utils/memberships/memberships';

export function MonthReportScreen({
  route,
  navigation,
}: ScreenProps<'MonthReport'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const { section } = route.params;
  const [month, setMonth] = useState(route.params.month);
  const period = { section, month };
  const reportQuery = useMonthReport(period);
  const entryExport = useEntryExport(period);
  const report = reportQuery.data;

  function renderFooter(): ReactNode {
    // The key closes an open dialog when a colleague changes the month's status.
    if (report?.status === 'finished') {
      return <MonthStatusButton key="close" period={period} action="close" />;
    }
    const canReopen = report?.status === 'closed' && user.roles.includes('admin');
    return canReopen && <MonthStatusButton key="reopen" period={period} action="reopen" />;
  }

  if (!isManager(user, section)) {
    return <UnavailableScreen title={t('monthEnd.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={calendar.formatMonth(month)}
          subtitle={t('monthEnd.subtitle', { section: t(`sections.${section}`) })}
          action={
            <>
              <PeriodPicker
                month={month}
                offersAllTime={false}
                onChange={selectedMonth => setMonth(selectedMonth ?? month)}
              />
              <ExportButton label={t('monthEnd.export')} {...entryExport} />
            </>
          }
        />
      }
      footer={renderFooter()}
      onRefresh={reportQuery.refetch}
    >
      {report ? (
        <>
          <StaleDataBanner query={reportQuery} />
          {report.status !== 'finished' && (
            <Banner
              icon={report.status === 'closed' ? Lock : Clock}
              tone="neutral"
              message={t(`monthEnd.status.${report.status}`)}
            />
          )}
          <BalanceCard month={month} report={report} />
          <DebtsCard
            report={report}
            onDebtorsPress={() => navigation.navigate('Debtors', period)}
          />
          <BreakdownCards report={report} />
        </>
      ) : (
        <QueryFallback query={reportQuery} />
      )}
    </ScreenLayout>
  );
}
