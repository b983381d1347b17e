import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useBankStatementSummary } from '../../hooks/bankStatements/useBankStatements';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BillingSection } from '../../types/billing';
import { countWaitingTransfers } from '../../utils/bankStatements/statements';
import type { MenuItem } from '../common';

/** Returns undefined for a section that has imported no statement. */
export function useBankStatementNotice(section: BillingSection): MenuItem | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const summary = useBankStatementSummary(section);
  const count = countWaitingTransfers(summary);

  if (!summary?.lastDate) {
    return undefined;
  }
  return {
    icon: Landmark,
    tone: count > 0 ? 'warning' : 'info',
    title: t('bankStatements.waitingCount', { count }),
    subtitle: t('bankStatements.notice', { date: calendar.formatShortDate(summary.lastDate) }),
    onPress: () => navigation.navigate('BankStatements', { section }),
  };
}
