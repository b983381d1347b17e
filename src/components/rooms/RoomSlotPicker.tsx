import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { RoomSlot, TimeRange } from '../../types/rooms';
import { containsSlot } from '../../utils/rooms/slotSelection';
import { formatDuration } from '../../utils/timeRanges';
import { AppText, EmptyState, SlotGrid } from '../common';

const COLUMN_COUNT = 4;

type RoomSlotPickerProps = {
  slots: RoomSlot[];
  range: TimeRange | null;
  /** Also called for an occupied slot. */
  onPress: (slot: RoomSlot) => void;
};

export function RoomSlotPicker({ slots, range, onPress }: RoomSlotPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  const minDuration = formatDuration(limits.bookingStepMinutes);
  const maxDuration = formatDuration(limits.bookingMaxMinutes);
  const hint = slots.some(slot => slot.status === 'free') ? 'select' : 'fullyBooked';

  if (slots.length === 0) {
    return (
      <EmptyState
        icon={Clock}
        tone="office"
        title={t('rooms.grid.emptyTitle')}
        message={t('rooms.grid.emptyMessage')}
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('rooms.grid.time')}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {t('rooms.grid.durationRange', { minDuration, maxDuration })}
        </AppText>
      </View>
      <SlotGrid
        isMultiSelect
        label={t('rooms.grid.time')}
        columnCount={COLUMN_COUNT}
        slots={slots.map(slot => ({
          ...slot,
          value: slot.start,
          label: calendar.formatTime(slot.start),
          isSelected: range !== null && containsSlot(range, slot),
          isOwn: slot.status === 'own',
          unavailableReason:
            slot.status === 'free' ? undefined : t(`rooms.grid.statuses.${slot.status}`),
        }))}
        onPress={onPress}
      />
      <AppText variant="caption" color="mutedText">
        {t(`rooms.grid.hints.${hint}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
