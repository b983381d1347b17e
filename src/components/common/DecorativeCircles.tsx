import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';

/** The two translucent circles on a navy surface. The parent clips them. */
export function DecorativeCircles(): React.JSX.Element {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.overlayOnPrimary,
  },
  largeCircle: { top: -60, right: -44, width: 170, height: 170 },
  smallCircle: { right: 62, bottom: -68, width: 108, height: 108 },
}));
