import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Chip } from './Chip';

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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  group: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
