import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../config/theme';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { AppText } from './AppText';

// A longer value would form a narrow right-aligned column, so it goes under its label.
const INLINE_VALUE_MAX_LENGTH = 48;

type DetailRowProps = {
  label: string;
  /** The row is omitted when this is null. */
  value: string | null;
  valueColor?: ColorName;
};

export function DetailRow({ label, value, valueColor }: DetailRowProps): React.JSX.Element | null {
  const isLargeText = useIsLargeText();
  if (value === null) {
    return null;
  }
  if (isLargeText || value.length > INLINE_VALUE_MAX_LENGTH) {
    return (
      <View style={styles.column}>
        <AppText variant="caption" color="mutedText">
          {label}
        </AppText>
        <AppText selectable variant="label" color={valueColor}>
          {value}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable variant="label" color={valueColor} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
