import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { SECTION_APPEARANCE } from '../../config/sections';
import { createThemedStyles, shadows, spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { CalendarEvent } from '../../types/events';
import { formatRelativeStart, getEventStatus } from '../../utils/events/events';
import { getOwnerSection } from '../../utils/events/eventSections';
import { AppText, Badge, Card, DecorativeCircles, Icon } from '../common';
import { DateTile } from './DateTile';

const STATUS_TONES = { upcoming: 'info', inProgress: 'success', ended: 'neutral' } as const;

type EventHeroProps = { event: CalendarEvent };

export function EventHero({ event }: EventHeroProps): React.JSX.Element {
  const styles = useStyles();
  const calendar = useCalendar();
  const { tone } = SECTION_APPEARANCE[getOwnerSection(event.section)];

  return (
    <Card style={styles.card}>
      <DecorativeCircles />
      <View style={styles.dateRow}>
        <DateTile date={event.start} tone={tone} />
        <Badge
          label={formatRelativeStart(event, calendar)}
          tone={STATUS_TONES[getEventStatus(event)]}
        />
      </View>
      <AppText role="heading" variant="title" color="onPrimary">
        {event.title}
      </AppText>
      <View style={styles.locationRow}>
        <View style={styles.locationIcon}>
          <Icon icon={MapPin} color="mutedOnPrimary" size={16} />
        </View>
        <AppText selectable color="mutedOnPrimary" style={styles.location}>
          {event.place}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  locationRow: { flexDirection: 'row', gap: 6 },
  locationIcon: { paddingTop: 2 },
  location: { flex: 1 },
}));
