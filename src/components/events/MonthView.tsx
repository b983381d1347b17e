import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useMonthEvents, useRefreshEvents } from '../../hooks/events/useEvents';
import type { EventSection } from '../../types/events';
import { getMonth } from '../../utils/dates';
import { groupEventsByDate } from '../../utils/events/events';
import { joinDetails } from '../../utils/text';
import { AppText, Button, Card, MonthGrid, QueryFallback, StaleDataBanner } from '../common';
import { DayAgenda } from './DayAgenda';

const AGENDA_BLOCK_HEIGHTS = [100, 100];

type MonthViewProps = {
  section: EventSection | undefined;
  header: ReactNode;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onOpenEvent: (eventId: string) => void;
};

export function MonthView({
  section,
  header,
  selectedDate,
  onSelectDate,
  onOpenEvent,
}: MonthViewProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const today = calendar.getToday();
  const month = getMonth(selectedDate);
  const eventsQuery = useMonthEvents(month);
  const refreshProps = usePullToRefresh(useRefreshEvents());
  const eventsByDate = useMemo(() => {
    const events = eventsQuery.data?.filter(event => !section || event.section === section);
    return groupEventsByDate(events ?? [], month, calendar);
  }, [eventsQuery.data, section, month, calendar]);

  function describeDate(date: string): string | undefined {
    const events = eventsByDate.get(date);
    return events && t('events.count', { count: events.length });
  }

  function selectMonth(newMonth: string): void {
    onSelectDate(newMonth === getMonth(today) ? today : calendar.getMonthRange(newMonth).from);
  }

  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
    >
      <StaleDataBanner query={eventsQuery} />
      {header}
      <Card style={styles.monthCard}>
        <MonthGrid
          month={month}
          selectedDate={selectedDate}
          describeDate={describeDate}
          onMonthChange={selectMonth}
          onSelect={onSelectDate}
        />
      </Card>
      <View style={styles.dayHeading}>
        <AppText role="heading" variant="heading">
          {joinDetails(
            selectedDate === today ? t('events.today') : null,
            calendar.formatDay(selectedDate),
          )}
        </AppText>
        {selectedDate !== today && (
          <Button
            variant="text"
            label={t('events.goToToday')}
            onPress={() => onSelectDate(today)}
          />
        )}
      </View>
      {eventsQuery.data ? (
        <DayAgenda
          date={selectedDate}
          section={section}
          eventsByDate={eventsByDate}
          onOpenEvent={onOpenEvent}
        />
      ) : (
        <QueryFallback query={eventsQuery} blockHeights={AGENDA_BLOCK_HEIGHTS} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xxl },
  monthCard: { paddingVertical: spacing.sm },
  dayHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
