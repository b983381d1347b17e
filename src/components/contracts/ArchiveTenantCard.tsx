import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useContracts } from '../../hooks/contracts/useContracts';
import { useBillingAccount } from '../../hooks/memberships/useBillingAccounts';
import type { Section } from '../../types/api';
import { getContractPhase, getLastDate } from '../../utils/contracts/contracts';
import { MenuCard, type MenuItem } from '../common';

type ArchiveTenantCardProps = { section: Section; accountId: string };

/** Offers a manager to archive an account whose last contract has ended. */
export function ArchiveTenantCard({
  section,
  accountId,
}: ArchiveTenantCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { data: account } = useBillingAccount(accountId);
  // The list starts with the contract that ends last.
  const lastContract = useContracts({ scope: 'section', section, billingAccountId: accountId })
    .data?.[0];

  if (
    account?.leavingOn !== null ||
    !lastContract ||
    getContractPhase(lastContract, calendar) !== 'ended'
  ) {
    return null;
  }
  const item: MenuItem = {
    icon: Archive,
    tone: 'warning',
    title: t('contracts.archive.title', { name: account.name }),
    subtitle: t('contracts.archive.hint'),
    onPress: () =>
      navigation.navigate('ArchiveAccount', { accountId, leavingOn: getLastDate(lastContract) }),
  };
  return <MenuCard items={[item]} />;
}
