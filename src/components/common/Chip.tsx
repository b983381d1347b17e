import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  /** Truncates a longer label. Without it, the label wraps. */
  maxWidth?: number;
  onPress: () => void;
  onLayout?: ViewProps['onLayout'];
};

/** One option of a radio group. */
export function Chip({
  label,
  isSelected,
  maxWidth,
  onPress,
  onLayout,
}: ChipProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'mutedText'}
          numberOfLines={maxWidth ? 1 : undefined}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { flexShrink: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
