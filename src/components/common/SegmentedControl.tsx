import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { AppText } from './AppText';
import type { SelectionProps } from './ChipGroup';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): React.JSX.Element {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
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
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.full,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
