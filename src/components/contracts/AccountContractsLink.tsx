import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import type { BillingAccount } from '../../types/memberships';
import { MenuCard } from '../common';

type AccountContractsLinkProps = { account: BillingAccount };

export function AccountContractsLink({ account }: AccountContractsLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
    <MenuCard items={[{ icon: FileText, title: t('contracts.title'), onPress: openContracts }]} />
  );
}
