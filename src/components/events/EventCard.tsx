import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_APPEARANCE } from '../../config/sections';
import { spacing, type ColorName } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useReminder } from '../../hooks/events/useReminders';
import type { CalendarEvent } from '../../types/events';
import { formatEventPeriod } from '../../utils/events/events';
import { getOwnerSection } from '../../utils/events/eventSections';
import { AppText, Badge, Card, Icon } from '../common';
import { DateTile } from './DateTile';

type EventCardProps = {
  event: CalendarEvent;
  /** One of the event's dates. The default is its first. */
  date?: string;
  onPress: () => void;
};

export function EventCard({
  event,
  date = event.start,
  onPress,
}: EventCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const reminder = useReminder(event.id);
  const section = getOwnerSection(event.section);
  const { tone } = SECTION_APPEARANCE[section];

  return (
    <Card onPress={onPress} style={styles.card}>
      <DateTile date={date} tone={tone} />
      <View style={styles.content}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {event.title}
        </AppText>
        <IconCaption icon={Clock} text={formatEventPeriod(event, calendar)} />
        <View style={styles.locationRow}>
          <View style={styles.location}>
            <IconCaption icon={MapPin} text={event.place} numberOfLines={2} />
          </View>
          <View style={styles.badge}>
            <Badge label={t(`sections.${section}`)} tone={tone} />
          </View>
        </View>
        {reminder && (
          <IconCaption icon={BellRing} color="success" text={t('events.reminder.isSet')} />
        )}
      </View>
    </Card>
  );
}

type IconCaptionProps = {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
};

function IconCaption({
  icon,
  text,
  color = 'mutedText',
  numberOfLines,
}: IconCaptionProps): React.JSX.Element {
  return (
    <View style={styles.caption}>
      <View style={styles.captionIcon}>
        <Icon icon={icon} color={color} size={14} />
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.captionText}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.xs },
  locationRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  location: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  badge: { marginVertical: -3 },
  caption: { flexDirection: 'row', gap: 6 },
  captionIcon: { paddingTop: 2 },
  captionText: { flex: 1 },
});
