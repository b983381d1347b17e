import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useUnjoinedTotals } from '../../../hooks/billing/unjoined/useUnjoinedAccounts';
import type { BillingSection } from '../../../types/billing';
import type { MenuItem } from '../../common';

/** Returns Billing's row about the accounts without a payer, if there are any. */
export function useUnjoinedNotice(section: BillingSection): MenuItem | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnjoinedTotals(section).data?.accountCount;

  if (!count) {
    return undefined;
  }
  return {
    icon: UserRoundX,
    tone: 'warning',
    title: t('unjoined.notice', { accounts: t(`unjoined.accountCount.${section}`, { count }) }),
    subtitle: t('unjoined.noticeHint'),
    onPress: () => navigation.navigate('UnjoinedAccounts', { section }),
  };
}
