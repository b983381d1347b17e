import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type SelectionProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single-choice filter. It scrolls sideways, across the screen's gutter. */
export function ChipGroup<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): React.JSX.Element {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'mutedText'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  group: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center' },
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
