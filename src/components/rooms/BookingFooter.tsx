import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { TimeRange } from '../../types/rooms';
import type { SlotSelection } from '../../utils/rooms/slotSelection';
import { joinDetails } from '../../utils/text';
import { formatDuration, formatTimeRange, getDurationMinutes } from '../../utils/timeRanges';
import { AppText, Button } from '../common';

type BookingFooterProps = {
  date: string;
  selection: SlotSelection;
  weekCount: number;
  /** Undefined until the preview of several weeks has loaded. */
  freeWeekCount: number | undefined;
  isLoading: boolean;
  onConfirm: (range: TimeRange) => void;
};

export function BookingFooter({
  date,
  selection: { range, restartReason },
  weekCount,
  freeWeekCount,
  isLoading,
  onConfirm,
}: BookingFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const maxDuration = formatDuration(useServerConfig().limits.bookingMaxMinutes);
  const durationText = range
    ? formatDuration(getDurationMinutes(range))
    : t('rooms.grid.noSelection');
  const weeksText = freeWeekCount
    ? t('bookings.series.share', { count: freeWeekCount, weekCount })
    : null;
  const isAwaitingPreview = weekCount > 1 && freeWeekCount === undefined && !isLoading;

  return (
    <>
      {restartReason && (
        <AppText role="alert" variant="caption" color="warning">
          {t(`rooms.grid.hints.${restartReason}`, { maxDuration })}
        </AppText>
      )}
      <View aria-live="polite" style={styles.summary}>
        <AppText variant="caption" color="mutedText" style={styles.day}>
          {joinDetails(calendar.formatDay(date), durationText, weeksText)}
        </AppText>
        {range && (
          <AppText variant="heading" color="link">
            {formatTimeRange(range, calendar)}
          </AppText>
        )}
      </View>
      <Button
        variant="accent"
        label={t('rooms.grid.confirm')}
        isDisabled={!range || !isOnline || isAwaitingPreview}
        isLoading={isLoading}
        onPress={() => range && onConfirm(range)}
      />
      {!isOnline && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('rooms.grid.offline')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: typography.heading.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  day: { flexGrow: 1 },
});
