import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing, type ColorName } from '../../config/theme';
import { joinDetails } from '../../utils/text';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type Slot = {
  value: string;
  label: string;
  isSelected: boolean;
  /** Strikes the slot through. Screen readers announce the reason, such as "Booked". */
  unavailableReason?: string;
};

type SlotGridProps = {
  /** Names the group for screen readers. */
  label: string;
  slots: Slot[];
  columnCount: number;
  /** Also called for an unavailable slot, so that the caller can explain the refusal. */
  onPress: (slot: Slot) => void;
};

function getLabelColor({ isSelected, unavailableReason }: Slot): ColorName {
  if (unavailableReason) {
    return 'mutedText';
  }
  return isSelected ? 'onPrimary' : 'text';
}

export function SlotGrid({ label, slots, columnCount, onPress }: SlotGridProps): React.JSX.Element {
  const styles = useStyles();
  // Rounded down, because a row whose widths sum to slightly over 100% wraps its last cell.
  const cellWidthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {slots.map(slot => (
        <Touchable
          key={slot.value}
          role="radio"
          aria-label={joinDetails(slot.label, slot.unavailableReason)}
          aria-checked={slot.isSelected}
          onPress={() => onPress(slot)}
          style={[styles.cell, { width: `${cellWidthPercent}%` }]}
        >
          <View
            style={[
              styles.slot,
              slot.isSelected && styles.selectedSlot,
              slot.unavailableReason !== undefined && styles.unavailableSlot,
            ]}
          >
            <AppText
              variant="label"
              color={getLabelColor(slot)}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={slot.unavailableReason !== undefined && styles.unavailableLabel}
            >
              {slot.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
  unavailableSlot: {
    borderColor: colors.neutralBackground,
    backgroundColor: colors.neutralBackground,
  },
  unavailableLabel: { textDecorationLine: 'line-through' },
}));
