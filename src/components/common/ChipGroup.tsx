import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Chip } from './Chip';

export type SelectionProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single-choice filter. It scrolls sideways, across the screen's gutter, to its initial value. */
export function ChipGroup<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): React.JSX.Element {
  const { width: screenWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [selectedChipEnd, setSelectedChipEnd] = useState(0);
  const scrollOffset = Math.max(selectedChipEnd + spacing.lg - visibleWidth, 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            maxWidth={screenWidth - 2 * spacing.lg}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              if (option.value === value) {
                setSelectedChipEnd(layout.x + layout.width);
              }
            }}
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
