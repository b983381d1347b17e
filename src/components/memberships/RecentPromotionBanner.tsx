import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ClassPromotion } from '../../types/memberships';
import { describePromotion } from '../../utils/memberships/promotions';
import { Banner } from '../common';

// A second move within most of a school year is probably a repeat of the first.
const RECENT_DAY_COUNT = 270;

type RecentPromotionBannerProps = { promotion: ClassPromotion | undefined };

export function RecentPromotionBanner({
  promotion,
}: RecentPromotionBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();

  if (!promotion || calendar.countDaysUntil(promotion.createdAt) < -RECENT_DAY_COUNT) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title={t('promotions.recent', { date: calendar.formatShortDate(promotion.createdAt) })}
      message={describePromotion(promotion)}
    />
  );
}
