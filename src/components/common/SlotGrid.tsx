import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing, type ColorName } from '../../config/theme';
import { joinDetails } from '../../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Slot = {
  value: string;
  label: string;
  isSelected: boolean;
  /** Strikes the slot through. Screen readers announce the reason, such as "Booked". */
  unavailableReason?: string;
  /** An unavailable slot that the user holds has a check mark instead of the line. */
  isOwn?: boolean;
};

type SlotGridProps<Item extends Slot> = {
  /** Names the group for screen readers. */
  label: string;
  slots: Item[];
  columnCount: number;
  isMultiSelect?: boolean;
  /** Also called for an unavailable slot, so that the caller can show the reason. */
  onPress: (slot: Item) => void;
};

function getLabelColor({ isSelected, isOwn, unavailableReason }: Slot): ColorName {
  if (unavailableReason) {
    return isOwn ? 'success' : 'mutedText';
  }
  return isSelected ? 'onPrimary' : 'text';
}

export function SlotGrid<Item extends Slot>({
  label,
  slots,
  columnCount,
  isMultiSelect = false,
  onPress,
}: SlotGridProps<Item>): React.JSX.Element {
  const styles = useStyles();
  // Rounded down, because a row whose widths sum to slightly over 100% wraps its last cell.
  const cellWidthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {slots.map(slot => (
        <Touchable
          key={slot.value}
          role={isMultiSelect ? 'checkbox' : 'radio'}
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
              slot.isOwn && styles.ownSlot,
            ]}
          >
            {slot.isOwn && <Icon icon={Check} color="success" size={14} />}
            <AppText
              variant="label"
              color={getLabelColor(slot)}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[
                styles.label,
                slot.unavailableReason !== undefined && !slot.isOwn && styles.unavailableLabel,
              ]}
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
    flexDirection: 'row',
    gap: 2,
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
  ownSlot: { borderColor: colors.successBackground, backgroundColor: colors.successBackground },
  label: { flexShrink: 1 },
  unavailableLabel: { textDecorationLine: 'line-through' },
}));
