import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Listing } from '../../types/listings';
import { getExcerpt } from '../../utils/bodyText';
import { AppText, Avatar, Badge, Card, Divider } from '../common';

type ListingCardProps = { listing: Listing; onPress: () => void };

export function ListingCard({ listing, onPress }: ListingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const expertName = listing.expertName ?? t('sections.expert');

  return (
    <Card onPress={onPress}>
      <View style={styles.summary}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {listing.title}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {getExcerpt(listing.description)}
        </AppText>
      </View>
      <Divider />
      <View style={styles.footer}>
        <Avatar name={expertName} />
        <AppText variant="label" numberOfLines={2} style={styles.expertName}>
          {expertName}
        </AppText>
        <View style={styles.field}>
          <Badge tone="warning" label={listing.field} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  expertName: { flex: 1 },
  field: { maxWidth: '45%' },
});
