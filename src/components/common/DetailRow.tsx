import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../config/theme';
import { AppText } from './AppText';

type DetailRowProps = {
  label: string;
  /** The row is omitted when this is null. */
  value: string | null;
  valueColor?: ColorName;
};

export function DetailRow({ label, value, valueColor }: DetailRowProps): React.JSX.Element | null {
  if (value === null) {
    return null;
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
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
