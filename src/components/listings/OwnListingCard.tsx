import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Listing } from '../../types/listings';
import { joinDetails } from '../../utils/text';
import { AppText, Badge, Card, IconButton, IconTile } from '../common';

type OwnListingCardProps = { listing: Listing; onPress: () => void; onOptionsPress: () => void };

export function OwnListingCard({
  listing,
  onPress,
  onOptionsPress,
}: OwnListingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { title, field, status, createdAt } = listing;
  const isActive = status === 'active';

  // The options button is the card's sibling, because a screen reader cannot reach a nested button.
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <IconTile icon={isActive ? Award : Archive} tone={isActive ? 'warning' : 'neutral'} />
        <View style={styles.summary}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {joinDetails(field, calendar.formatShortDate(createdAt))}
          </AppText>
          <View style={styles.status}>
            <Badge tone={isActive ? 'success' : 'neutral'} label={t(`listings.status.${status}`)} />
          </View>
        </View>
      </Card>
      <View style={styles.options}>
        <IconButton
          icon={Ellipsis}
          label={t('listings.options', { title })}
          onPress={onOptionsPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, gap: 2, paddingRight: spacing.xxl + spacing.md },
  status: { flexDirection: 'row', paddingTop: spacing.xs },
  options: { position: 'absolute', top: spacing.md, right: spacing.md },
});
