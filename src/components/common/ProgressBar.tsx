import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from '../../config/theme';

type ProgressBarProps = {
  label: string;
  /** From 0 to 100. */
  percent: number;
  color?: ColorName;
  trackColor?: ColorName;
};

export function ProgressBar({
  label,
  percent,
  color = 'link',
  trackColor = 'border',
}: ProgressBarProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, overflow: 'hidden', borderRadius: radius.full },
});
