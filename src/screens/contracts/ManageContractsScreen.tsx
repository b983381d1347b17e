import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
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
import { useSearchText } from '../../hooks/common/useSearchText';
import { useContracts } from '../../hooks/contracts/useContracts';
import type { ContractStatus } from '../../types/contracts';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';

const STATUSES: ContractStatus[] = ['active', 'ended'];

export function ManageContractsScreen({
  route,
  navigation,
}: ScreenProps<'ManageContracts'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId, accountName } = route.params;
  const canEdit = isManager(useCurrentUser(), section);
  const [status, setStatus] = useState<ContractStatus>('active');
  const searchText = useSearchText();
  const contractsQuery = useContracts({
    scope: 'section',
    section,
    status,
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
            options={STATUSES.map(value => ({ value, label: t(`contracts.status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </ScreenHeader>
      }
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label={t('contracts.new')}
            onPress={() => navigation.navigate('NewContract', route.params)}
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
            title={t(`contracts.empty.${status}.title`)}
            message={t(`contracts.empty.${status}.message`)}
          />
        }
      />
    </ScreenLayout>
  );
}
