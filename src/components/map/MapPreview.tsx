import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import type { MapMarker, Viewport } from '../../types/map';
import { fitCamera } from '../../utils/map/mapCamera';
import { getOffsetInViewport, getViewportOrigin } from '../../utils/map/mapProjection';
import { getVisibleTileRange } from '../../utils/map/mapTiles';
import { AppText, Icon, Touchable } from '../common';
import { MapFrame } from './MapFrame';
import { PositionedMapPin } from './MapPin';
import { TileGrid } from './TileGrid';

type MapPreviewProps = {
  /** Read by a screen reader. */
  label: string;
  markers: MapMarker[];
  height: number;
  actionIcon: LucideIcon;
  actionText?: string;
  onPress: () => void;
};

/** A button that shows a still map. It has no gestures, so a drag on it scrolls the screen. */
export function MapPreview({
  label,
  markers,
  height,
  actionIcon,
  actionText,
  onPress,
}: MapPreviewProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.preview, { height }]}>
      <View aria-hidden style={styles.content}>
        <MapFrame>{viewport => <StaticMap markers={markers} viewport={viewport} />}</MapFrame>
        <View style={styles.action}>
          <Icon icon={actionIcon} color="link" size={16} />
          {actionText !== undefined && (
            <AppText variant="captionStrong" color="link" style={styles.actionText}>
              {actionText}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

type StaticMapProps = { markers: MapMarker[]; viewport: Viewport };

function StaticMap({ markers, viewport }: StaticMapProps): React.JSX.Element {
  const camera = fitCamera(markers, viewport);
  return (
    <>
      <TileGrid
        range={getVisibleTileRange(camera, viewport)}
        origin={getViewportOrigin(camera, viewport)}
      />
      {markers.map(marker => (
        <PositionedMapPin
          key={marker.label}
          marker={marker}
          {...getOffsetInViewport(marker.point, camera, viewport)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  content: { flex: 1, pointerEvents: 'none' },
  action: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actionText: { paddingHorizontal: spacing.xs },
}));
