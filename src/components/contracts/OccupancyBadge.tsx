import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Property } from '../../types/contracts';
import { Badge } from '../common';

type OccupancyBadgeProps = Pick<Property, 'rentedFrom'>;

export function OccupancyBadge({ rentedFrom }: OccupancyBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();

  if (!rentedFrom) {
    return <Badge label={t('properties.noContract')} tone="neutral" />;
  }
  if (rentedFrom > calendar.getToday()) {
    const date = calendar.formatShortDate(rentedFrom);
    return <Badge label={t('properties.rentedFrom', { date })} tone="info" />;
  }
  return <Badge label={t('properties.rented')} tone="success" />;
}
