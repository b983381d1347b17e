import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing, typography } from '../../config/theme';
import { AppText } from './AppText';
import type { SelectionProps } from './ChipGroup';
import { Touchable } from './Touchable';
import { UnreadBadge } from './UnreadBadge';

// With less window width per option, the track extends into the gutters and its text is smaller.
const REGULAR_OPTION_MIN_WIDTH = 72;

type SegmentedControlProps<Value> = Omit<SelectionProps<Value>, 'options'> & {
  options: { value: Value; label: string; unreadCount?: number }[];
};

/** Scrolls sideways when its labels do not fit, as with large text. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const styles = useStyles();
  const isCompact = useWindowDimensions().width / options.length < REGULAR_OPTION_MIN_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const [trackWidth, setTrackWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  const selectedIndex = options.findIndex(option => option.value === value);
  const selectedFraction = selectedIndex > 0 ? selectedIndex / (options.length - 1) : 0;
  const scrollOffset = Math.max(contentWidth - trackWidth, 0) * selectedFraction;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={width => setContentWidth(width)}
      style={[styles.track, isCompact && styles.compactTrack]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.tabList}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <AppText
                  variant="captionStrong"
                  color={isSelected ? 'link' : 'mutedText'}
                  numberOfLines={1}
                  style={isCompact && styles.compactLabel}
                >
                  {option.label}
                </AppText>
              </View>
              <View style={styles.badge}>
                <UnreadBadge count={option.unreadCount ?? 0} isSmall />
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexGrow: 0, flexShrink: 0 },
  compactTrack: { marginHorizontal: -spacing.sm },
  content: { flexGrow: 1 },
  // A rounded scroll view would clip the last tab's badge, so the list has the shape.
  tabList: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radius.full,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  badge: { position: 'absolute', top: 0, right: 0 },
  compactLabel: { fontSize: typography.badge.fontSize },
}));
