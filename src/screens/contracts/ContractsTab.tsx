import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../components/common';
import { ContractCard } from '../../components/contracts/ContractCard';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useContracts } from '../../hooks/contracts/useContracts';
import type { Section } from '../../types/api';
import { getStaffTarget } from '../../utils/chats/threadAddress';
import { getContractPhase, sortByPhase } from '../../utils/contracts/contracts';

type ContractsTabProps = { section: Section };

export function ContractsTab({ section }: ContractsTabProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const contractsQuery = useContracts({ section });
  const contracts = contractsQuery.data && sortByPhase(contractsQuery.data, calendar);

  return (
    <PagedList
      query={{ ...contractsQuery, data: contracts }}
      getGroupTitle={contract => t(`contracts.groups.${getContractPhase(contract, calendar)}`)}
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
