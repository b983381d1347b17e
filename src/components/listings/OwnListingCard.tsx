import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Listing } from '../../types/listings';
import { getDisplayStatus } from '../../utils/listings/listings';
import { joinDetails } from '../../utils/text';
import { AppText, Badge, Card, IconButton, IconTile } from '../common';

const APPEARANCES = {
  active: { icon: Award, iconTone: 'warning', badgeTone: 'success' },
  archived: { icon: Archive, iconTone: 'neutral', badgeTone: 'neutral' },
  takenDown: { icon: Ban, iconTone: 'danger', badgeTone: 'danger' },
} as const;

type OwnListingCardProps = { listing: Listing; onPress: () => void; onOptionsPress: () => void };

export function OwnListingCard({
  listing,
  onPress,
  onOptionsPress,
}: OwnListingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { title, field, createdAt } = listing;
  const status = getDisplayStatus(listing);
  const { icon, iconTone, badgeTone } = APPEARANCES[status];

  // The options button is the card's sibling, because a screen reader cannot reach a nested button.
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <IconTile icon={icon} tone={iconTone} />
        <View style={styles.summary}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {joinDetails(field, calendar.formatShortDate(createdAt))}
          </AppText>
          <View style={styles.status}>
            <Badge tone={badgeTone} label={t(`listings.status.${status}`)} />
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
