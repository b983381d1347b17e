import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radius, shadows, spacing, useColors } from '../../config/theme';
import type { MapMarker } from '../../types/map';
import { AppText } from '../common';

export const MAP_PIN_HEIGHT = 64;
const MAX_WIDTH = 160;
const MAX_TEXT_SCALE = 1.25;
const PIN_OUTLINE = 'M14 35C11 28 2 23 2 14a12 12 0 0 1 24 0c0 9-9 14-12 21Z';

type MapPinProps = { marker: MapMarker };

/** A label above a pin. The tip of the pin is at the middle of the bottom edge. */
export function MapPin({ marker: { label, tone } }: MapPinProps): React.JSX.Element {
  const colors = useColors();
  return (
    // react-native-maps sizes a marker by its first native child, so this view must not be flattened.
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.label, { backgroundColor: colors[tone] }]}>
        <AppText
          variant="badge"
          color="surface"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {label}
        </AppText>
      </View>
      <Svg width={28} height={36}>
        <Path
          d={PIN_OUTLINE}
          fill={colors[tone]}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={14} cy={14} r={4.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

type Coordinate = number | Animated.AnimatedAddition<number>;

type PositionedMapPinProps = MapPinProps & { x: Coordinate; y: Coordinate };

/** A MapPin whose tip is at (`x`, `y`) in its parent. */
export function PositionedMapPin({ marker, x, y }: PositionedMapPinProps): React.JSX.Element {
  return (
    <Animated.View style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <MapPin marker={marker} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: -MAP_PIN_HEIGHT, left: -MAX_WIDTH / 2, width: MAX_WIDTH },
  pin: {
    height: MAP_PIN_HEIGHT,
    maxWidth: MAX_WIDTH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  label: {
    maxWidth: MAX_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
});
