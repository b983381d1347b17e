import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  RecordActions,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { ContractCard } from '../../components/contracts/ContractCard';
import { PropertyCard } from '../../components/contracts/PropertyCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useContracts, useRefreshContracts } from '../../hooks/contracts/useContracts';
import { useProperty } from '../../hooks/contracts/useProperties';
import { useDeleteProperty } from '../../hooks/contracts/usePropertyMutations';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';

export function PropertyDetailScreen({
  route,
  navigation,
}: ScreenProps<'PropertyDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, propertyId } = route.params;
  const canEdit = isManager(useCurrentUser(), section);
  const propertyQuery = useProperty(propertyId);
  const contractsQuery = useContracts({ scope: 'section', section, propertyId });
  const refreshContracts = useRefreshContracts();
  const deleteProperty = useDeleteProperty(propertyId);
  const title = t('properties.property');

  if (!propertyQuery.data) {
    return (
      <RecordFallback
        title={title}
        query={propertyQuery}
        notFoundMessage={t('properties.notFound')}
      />
    );
  }

  const property = propertyQuery.data;
  const headerActions = (
    <RecordActions
      resource="properties"
      onEdit={() => navigation.navigate('EditProperty', { propertyId })}
      onRemove={deleteProperty.mutateAsync}
    />
  );

  function openContractForm(): void {
    navigation.navigate('NewContract', { section, propertyId, propertyLabel: property.label });
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={t(`sections.${property.section}`)}
          action={canEdit && headerActions}
        />
      }
      footer={
        canEdit && <Button icon={Plus} label={t('contracts.new')} onPress={openContractForm} />
      }
      isScrollable={false}
    >
      <PagedList
        query={contractsQuery}
        onRefresh={refreshContracts}
        header={<PropertyCard property={property} />}
        getGroupTitle={() => t('contracts.title')}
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
            title={t('contracts.empty.title')}
            message={t('contracts.empty.property')}
          />
        }
      />
    </ScreenLayout>
  );
}
