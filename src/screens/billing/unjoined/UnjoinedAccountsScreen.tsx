import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteAgainButton } from '../../../components/billing/unjoined/InviteAgainButton';
import { PrintInvoicesCard } from '../../../components/billing/unjoined/PrintInvoicesCard';
import { UnjoinedAccountCard } from '../../../components/billing/unjoined/UnjoinedAccountCard';
import {
  AppText,
  EmptyState,
  PagedList,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  SummaryCard,
} from '../../../components/common';
import {
  UNJOINED_TOPICS,
  useUnjoinedAccounts,
  useUnjoinedTotals,
} from '../../../hooks/billing/unjoined/useUnjoinedAccounts';
import { useRefresh } from '../../../hooks/common/useRefresh';
import type { ScreenProps } from '../../../types/navigation';

export function UnjoinedAccountsScreen({
  route,
  navigation,
}: ScreenProps<'UnjoinedAccounts'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const totalsQuery = useUnjoinedTotals(section);
  const accountsQuery = useUnjoinedAccounts(section);
  const refreshScreen = useRefresh(UNJOINED_TOPICS);
  const title = t('unjoined.title');

  if (!totalsQuery.data) {
    return <ScreenFallback title={title} query={{ ...totalsQuery, refetch: refreshScreen }} />;
  }
  const { accountCount, invitableCount } = totalsQuery.data;

  function renderSummary(): ReactNode {
    return (
      <>
        <SummaryCard title={t('unjoined.summaryTitle')} caption={t('unjoined.summaryHint')}>
          <AppText variant="display" color="onPrimary">
            {t(`unjoined.accountCount.${section}`, { count: accountCount })}
          </AppText>
        </SummaryCard>
        <PrintInvoicesCard section={section} accountCount={accountCount} />
      </>
    );
  }

  function renderFooter(): ReactNode {
    return (
      <>
        <InviteAgainButton section={section} invitableCount={invitableCount} />
        {invitableCount === 0 && (
          <AppText variant="caption" color="mutedText" align="center">
            {t('unjoined.invite.unavailable')}
          </AppText>
        )}
      </>
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={t(`sections.${section}`)} />}
      footer={accountCount > 0 && renderFooter()}
      isScrollable={false}
    >
      <PagedList
        query={accountsQuery}
        onRefresh={refreshScreen}
        header={accountCount > 0 && renderSummary()}
        renderItem={account => (
          <UnjoinedAccountCard
            account={account}
            onPress={() =>
              navigation.navigate('BillingAccountDetail', { section, accountId: account.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Check}
            tone="success"
            title={t('unjoined.emptyTitle')}
            message={t('unjoined.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
