import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { AskStaffCard } from '../../components/chats/AskStaffCard';
import {
  Card,
  DetailRow,
  MenuCard,
  RecordActions,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { ArchiveTenantCard } from '../../components/contracts/ArchiveTenantCard';
import { ContractActionButton } from '../../components/contracts/ContractActionButton';
import { ContractTermCard } from '../../components/contracts/ContractTermCard';
import { OverbilledRentCard } from '../../components/contracts/OverbilledRentCard';
import { PropertyCard } from '../../components/contracts/PropertyCard';
import { ReadContractButton } from '../../components/contracts/ReadContractButton';
import { RentCard } from '../../components/contracts/RentCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { INVOICES_TOPIC } from '../../hooks/billing/invoices/useRefreshInvoices';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRefresh } from '../../hooks/common/useRefresh';
import { useDeleteContract } from '../../hooks/contracts/useContractMutations';
import { CONTRACTS_TOPIC, useContract } from '../../hooks/contracts/useContracts';
import type { ScreenProps } from '../../types/navigation';
import { canReopen } from '../../utils/contracts/contracts';
import { isManager } from '../../utils/memberships/memberships';

export function ContractDetailScreen({
  route,
  navigation,
}: ScreenProps<'ContractDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { contractId } = route.params;
  const user = useCurrentUser();
  const calendar = useCalendar();
  const contractQuery = useContract(contractId);
  const deleteContract = useDeleteContract(contractId);
  const refreshContract = useRefresh([CONTRACTS_TOPIC, INVOICES_TOPIC]);
  const title = t('contracts.contract');

  if (!contractQuery.data) {
    return (
      <RecordFallback
        title={title}
        query={contractQuery}
        notFoundMessage={t('contracts.notFound')}
      />
    );
  }

  const contract = contractQuery.data;
  const canEdit = isManager(user, contract.section);
  const isTerminated = contract.terminationDate !== null;
  const setUpRentItem = {
    icon: Repeat,
    title: t('rent.setUp'),
    subtitle: t('rent.setUpHint'),
    onPress: () => navigation.navigate('EditRent', { contractId }),
  };
  const headerActions = (
    <RecordActions
      resource="contracts"
      onEdit={() => navigation.navigate('EditContract', { contractId })}
      onRemove={deleteContract.mutateAsync}
    />
  );
  // These come first, except after an early end, when they replace the button that was pressed.
  const followUpCards = canEdit && (
    <>
      <OverbilledRentCard contract={contract} />
      {contract.status === 'ended' && (
        <ArchiveTenantCard section={contract.section} accountId={contract.billingAccountId} />
      )}
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={title} subtitle={contract.number} action={canEdit && headerActions} />
      }
      footer={<ReadContractButton contract={contract} />}
      onRefresh={refreshContract}
    >
      <StaleDataBanner query={contractQuery} />
      {!isTerminated && followUpCards}
      {contract.property && <PropertyCard property={contract.property} />}
      {contract.rent && <RentCard contract={contract} rent={contract.rent} canEdit={canEdit} />}
      {canEdit && !contract.rent && contract.status === 'active' && (
        <MenuCard items={[setUpRentItem]} />
      )}
      <ContractTermCard contract={contract} />
      <Card title={t('contracts.parties')}>
        <DetailRow label={t('contracts.landlord')} value={contract.landlordName} />
        <DetailRow label={t('contracts.tenant')} value={contract.tenantName} />
      </Card>
      {contract.membershipId !== null && (
        <AskStaffCard
          section={contract.section}
          title={t('contracts.ask')}
          draftText={t('contracts.askDraft', { number: contract.number })}
        />
      )}
      {isTerminated && followUpCards}
      {canEdit && contract.status === 'active' && (
        <ContractActionButton contract={contract} action="end" />
      )}
      {canEdit && canReopen(contract, calendar) && (
        <ContractActionButton contract={contract} action="reopen" />
      )}
    </ScreenLayout>
  );
}
