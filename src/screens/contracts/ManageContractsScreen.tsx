import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  SegmentedControl,
} from '../../components/common';
import { ContractCard } from '../../components/contracts/ContractCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useContracts } from '../../hooks/contracts/useContracts';
import type { ContractTab } from '../../types/contracts';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';

const TABS: ContractTab[] = ['active', 'ending', 'ended'];

export function ManageContractsScreen({
  route,
  navigation,
}: ScreenProps<'ManageContracts'>): React.JSX.Element {
  const { t } = useTranslation();
  const { tab: requestedTab, ...context } = route.params;
  const { section, accountId, accountName } = context;
  const calendar = useCalendar();
  const { contractEndNoticeDayCount: dayCount } = useServerConfig().limits;
  const canEdit = isManager(useCurrentUser(), section);
  // A link can name any tab.
  const tab = TABS.find(name => name === requestedTab) ?? 'active';
  const searchText = useSearchText();
  const contractsQuery = useContracts({
    scope: 'section',
    section,
    status: tab === 'ended' ? 'ended' : 'active',
    endsBy: tab === 'ending' ? calendar.addDays(calendar.getToday(), dayCount) : undefined,
    billingAccountId: accountId,
    search: searchText.search,
  });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('contracts.title')}
          subtitle={accountName ?? t(`sections.${section}`)}
        >
          <SegmentedControl
            label={t('contracts.statusFilter')}
            options={TABS.map(value => ({ value, label: t(`contracts.status.${value}`) }))}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
        </ScreenHeader>
      }
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label={t('contracts.new')}
            onPress={() => navigation.navigate('NewContract', context)}
          />
        )
      }
      isScrollable={false}
    >
      <SearchableList
        query={contractsQuery}
        searchText={searchText}
        searchPlaceholder={t('contracts.search')}
        renderItem={contract => (
          <ContractCard
            contract={contract}
            titleField="tenant"
            onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={FileText}
            title={t(`contracts.empty.${tab}.title`)}
            message={t(`contracts.empty.${tab}.message`, { dayCount })}
          />
        }
      />
    </ScreenLayout>
  );
}
