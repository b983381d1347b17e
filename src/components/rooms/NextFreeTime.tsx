import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { TimeRange } from '../../types/rooms';
import { formatTimeRange } from '../../utils/timeRanges';
import { AppText, Divider, Icon } from '../common';

type NextFreeTimeProps = {
  /** Undefined in a list that an earlier version of the app has cached. */
  range: TimeRange | null | undefined;
};

export function NextFreeTime({ range }: NextFreeTimeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();
  const { limits } = useServerConfig();
  const color = range ? 'success' : 'mutedText';

  if (range === undefined || (range && Date.parse(range.start) <= nowMs)) {
    return null;
  }

  return (
    <>
      <Divider />
      <View style={styles.row}>
        <Icon icon={Clock} color={color} size={16} />
        <AppText variant="captionMedium" color={color} style={styles.text}>
          {range
            ? t('rooms.nextFree', {
                count: calendar.countDaysUntil(range.start),
                day: calendar.formatDay(range.start),
                times: formatTimeRange(range, calendar),
              })
            : t('rooms.noFreeTime', { dayCount: limits.freeTimeSearchDayCount })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
