import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StatementCard } from '../../components/bankStatements/StatementCard';
import { StatementUploadButton } from '../../components/bankStatements/StatementUploadButton';
import {
  EmptyState,
  MenuCard,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
  type MenuItem,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import {
  useBankStatements,
  useBankStatementSummary,
} from '../../hooks/bankStatements/useBankStatements';
import { useRefreshInvoices } from '../../hooks/billing/invoices/useRefreshInvoices';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ScreenProps } from '../../types/navigation';
import { toMegabytes } from '../../utils/files/fileSize';
import { isManager } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';

export function BankStatementsScreen({
  route,
  navigation,
}: ScreenProps<'BankStatements'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  const { section } = route.params;
  const statementsQuery = useBankStatements(section);
  const { lastDate, reviewCount = 0 } = useBankStatementSummary(section) ?? {};
  const refreshInvoices = useRefreshInvoices();
  const title = t('bankStatements.title');

  const reviewItem: MenuItem = {
    icon: ListChecks,
    tone: 'warning',
    title: t('bankStatements.reviewCount', { count: reviewCount }),
    onPress: () => navigation.navigate('BankTransfers', { section }),
  };

  function openStatement(statementId: string): void {
    if (navigation.isFocused()) {
      navigation.navigate('BankStatement', { statementId });
    }
  }

  if (!isManager(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(
            t(`sections.${section}`),
            lastDate && t('bankStatements.upTo', { date: calendar.formatShortDate(lastDate) }),
          )}
        />
      }
      footer={
        <StatementUploadButton
          section={section}
          label={t('bankStatements.import')}
          hint={t('bankStatements.formatsHint', {
            megabytes: toMegabytes(limits.importFileMaxBytes),
          })}
          onUploaded={openStatement}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={statementsQuery}
        onRefresh={refreshInvoices}
        header={reviewCount > 0 && <MenuCard items={[reviewItem]} />}
        getGroupTitle={({ createdAt }) =>
          t('bankStatements.importedOn', { date: calendar.formatShortDate(createdAt) })
        }
        renderItem={statement => (
          <StatementCard statement={statement} onPress={() => openStatement(statement.id)} />
        )}
        emptyState={
          <EmptyState
            icon={Landmark}
            title={t('bankStatements.emptyTitle')}
            message={t('bankStatements.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
