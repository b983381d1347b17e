import { useTranslation } from 'react-i18next';
import type { ListingTotals } from '../../types/listings';
import { AppText, SummaryCard } from '../common';

type ListingTotalsCardProps = { totals: ListingTotals; onCreate: () => void };

export function ListingTotalsCard({ totals, onCreate }: ListingTotalsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SummaryCard
      title={t('listings.own')}
      caption={t('listings.threadCount', { count: totals.threadCount })}
      action={{ label: t('listings.new'), onPress: onCreate }}
    >
      <AppText variant="display" color="onPrimary">
        {t('listings.activeCount', { count: totals.activeCount })}
      </AppText>
    </SummaryCard>
  );
}
