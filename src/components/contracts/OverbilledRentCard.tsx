import { useNavigation } from '@react-navigation/native';
import FileMinus from 'lucide-react-native/icons/file-minus';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRentStatus } from '../../hooks/contracts/useRent';
import type { Contract } from '../../types/contracts';
import { formatAmount } from '../../utils/money';
import { MenuCard, type MenuItem } from '../common';

type OverbilledRentCardProps = { contract: Contract };

/** Offers a credit note for each month that was invoiced beyond the contract's term. */
export function OverbilledRentCard({
  contract,
}: OverbilledRentCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const overbilledMonths = useRentStatus(contract).data?.overbilledMonths ?? [];

  const items = overbilledMonths.map(({ month, invoiceId, amount }): MenuItem => ({
    icon: FileMinus,
    tone: 'warning',
    title: t('rent.credit.title', {
      amount: formatAmount(amount, currency),
      month: calendar.formatMonthName(month),
    }),
    subtitle: t('rent.credit.hint'),
    onPress: () =>
      navigation.navigate('IssueCreditNote', {
        invoiceId,
        amount,
        reason: t('rent.credit.reason', { number: contract.number }),
      }),
  }));
  return items.length > 0 ? <MenuCard items={items} /> : null;
}
