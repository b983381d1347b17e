import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { TimeRange } from '../../types/rooms';
import { joinDetails } from '../../utils/text';
import { formatDuration, formatTimeRange, getDurationMinutes } from '../../utils/timeRanges';
import { AppText, Button } from '../common';

type BookingFooterProps = {
  date: string;
  range: TimeRange | null;
  isLoading: boolean;
  onConfirm: () => void;
};

export function BookingFooter({
  date,
  range,
  isLoading,
  onConfirm,
}: BookingFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const durationText = range
    ? formatDuration(getDurationMinutes(range))
    : t('rooms.grid.noSelection');

  return (
    <>
      <View aria-live="polite" style={styles.summary}>
        <AppText variant="caption" color="mutedText" style={styles.day}>
          {joinDetails(calendar.formatDay(date), durationText)}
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
        isDisabled={!range || !isOnline}
        isLoading={isLoading}
        onPress={onConfirm}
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
