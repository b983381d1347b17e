import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { listTimesOfDay } from '../../utils/rooms/bookings';
import { formatDuration } from '../../utils/timeRanges';
import { Card, FormSelectField, FormTextField } from '../common';
import { TimeStepField } from './TimeStepField';

export type RoomSearchValues = { time: string; durationMinutes: string; personCount: string };

type RoomSearchFieldsProps = { control: Control<RoomSearchValues> };

export function RoomSearchFields({ control }: RoomSearchFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { bookingMaxMinutes, bookingStepMinutes } = useServerConfig().limits;
  const durations = Array.from(
    { length: bookingMaxMinutes / bookingStepMinutes },
    (_, index) => (index + 1) * bookingStepMinutes,
  );

  return (
    <Card style={!isLargeText && styles.row}>
      <View style={styles.time}>
        <TimeStepField
          control={control}
          name="time"
          label={t('rooms.search.time')}
          times={listTimesOfDay(bookingStepMinutes).slice(0, -1)}
        />
      </View>
      <View style={styles.duration}>
        <FormSelectField
          control={control}
          name="durationMinutes"
          label={t('bookings.fields.duration')}
          options={durations.map(minutes => ({
            value: String(minutes),
            label: formatDuration(minutes),
          }))}
        />
      </View>
      <View style={!isLargeText && styles.personCount}>
        <FormTextField
          control={control}
          name="personCount"
          label={t('rooms.search.personCount')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  time: { flexGrow: 1, minWidth: 100 },
  duration: { flexGrow: 1, minWidth: 132 },
  personCount: { flexGrow: 1, width: 72 },
});
