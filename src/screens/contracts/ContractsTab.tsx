import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../components/common';
import { ContractCard } from '../../components/contracts/ContractCard';
import { useContracts } from '../../hooks/contracts/useContracts';
import type { Section } from '../../types/api';
import { getStaffTarget } from '../../utils/threads/threadAddress';

type ContractsTabProps = { section: Section };

export function ContractsTab({ section }: ContractsTabProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contractsQuery = useContracts({ section });

  return (
    <PagedList
      query={contractsQuery}
      getGroupTitle={contract => t(`contracts.groups.${contract.status}`)}
      renderItem={contract => (
        <ContractCard
          contract={contract}
          titleField="property"
          onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={FileText}
          title={t('contracts.empty.title')}
          message={t('contracts.empty.tenant')}
          action={{
            label: t('contracts.empty.action'),
            onPress: () => navigation.navigate('Thread', getStaffTarget(section)),
          }}
        />
      }
    />
  );
}
