import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useDiscounts } from '../../hooks/schedules/useDiscounts';
import { describeDiscountDates, formatDiscount } from '../../utils/schedules/discounts';
import { joinDetails } from '../../utils/text';
import { MenuCard, type MenuItem } from '../common';

type AccountDiscountsProps = { accountId: string };

/** The standing discounts on an account's page. Without any, it is only the row that adds one. */
export function AccountDiscounts({ accountId }: AccountDiscountsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { data: discounts } = useDiscounts(accountId);

  if (!discounts) {
    return null;
  }
  const items = discounts.map((discount): MenuItem => ({
    icon: BadgePercent,
    tone: discount.endDate && discount.endDate < calendar.getToday() ? 'neutral' : 'success',
    title: discount.title,
    subtitle: joinDetails(
      t('discounts.amountOff', { amount: formatDiscount(discount, currency) }),
      describeDiscountDates(discount, calendar),
    ),
    onPress: () => navigation.navigate('EditDiscount', { discountId: discount.id }),
  }));
  const addItem: MenuItem = {
    icon: Plus,
    title: t('discounts.add'),
    onPress: () => navigation.navigate('NewDiscount', { accountId }),
  };
  return <MenuCard items={[...items, addItem]} />;
}
