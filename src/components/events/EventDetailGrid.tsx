import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { CalendarEvent } from '../../types/events';
import {
  formatEventDuration,
  formatEventEnd,
  formatEventStart,
  isAllDay,
  isMultiDay,
} from '../../utils/events/events';
import { describeAudience } from '../../utils/events/eventSections';
import { formatTimeRange } from '../../utils/timeRanges';
import { AppText, Card } from '../common';

type EventDetailGridProps = { event: CalendarEvent };

export function EventDetailGrid({ event }: EventDetailGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <View style={styles.grid}>
      {isMultiDay(event, calendar) ? (
        <>
          <GridCell label={t('events.fields.start')} value={formatEventStart(event, calendar)} />
          <GridCell label={t('events.fields.end')} value={formatEventEnd(event, calendar)} />
        </>
      ) : (
        <>
          <GridCell label={t('events.details.date')} value={calendar.formatDay(event.start)} />
          <GridCell
            label={t('events.details.time')}
            value={
              isAllDay(event, calendar) ? t('events.allDay') : formatTimeRange(event, calendar)
            }
          />
        </>
      )}
      <GridCell label={t('events.details.duration')} value={formatEventDuration(event, calendar)} />
      <GridCell label={t('events.details.audience')} value={describeAudience(event.section)} />
    </View>
  );
}

type GridCellProps = { label: string; value: string };

function GridCell({ label, value }: GridCellProps): React.JSX.Element {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.cell, isLargeText && styles.wideCell]}>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
      <AppText variant="cardTitle">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%', gap: 2, paddingVertical: spacing.md },
  wideCell: { flexBasis: '100%' },
});
