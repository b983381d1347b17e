import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { BillingAccount } from '../../types/memberships';
import { isManager } from '../../utils/memberships/memberships';
import { MenuCard } from '../common';
import { ArchiveTenantCard } from './ArchiveTenantCard';

type AccountContractsLinkProps = { account: BillingAccount };

export function AccountContractsLink({ account }: AccountContractsLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  function openContracts(): void {
    navigation.navigate('ManageContracts', {
      section: account.section,
      accountId: account.id,
      accountName: account.name,
      propertyId: account.propertyId ?? undefined,
      propertyLabel: account.propertyLabel ?? undefined,
    });
  }

  return (
    <>
      <MenuCard items={[{ icon: FileText, title: t('contracts.title'), onPress: openContracts }]} />
      {isManager(user, account.section) && (
        <ArchiveTenantCard section={account.section} accountId={account.id} />
      )}
    </>
  );
}
