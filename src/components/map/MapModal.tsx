import X from 'lucide-react-native/icons/x';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tileset from '../../assets/map/tileset.json';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import type { MapViewHandle } from '../../platform/mapTypes';
import { usePlatform } from '../../platform/PlatformContext';
import type { MapMarker, MapPoint } from '../../types/map';
import { AppModal, AppText, HeaderBar, IconButton } from '../common';
import { ZoomControls } from './ZoomControls';

type MapModalProps = {
  title: string;
  mapRef: RefObject<MapViewHandle | null>;
  markers: MapMarker[];
  /** Floats over the map, so that the map does not shift under the user's finger when it appears. */
  notice?: ReactNode;
  footer: ReactNode;
  onPressMap?: (point: MapPoint) => void;
  onDismiss: () => void;
};

/** A full-screen map. It is visible while it is mounted. */
export function MapModal({
  title,
  mapRef,
  markers,
  notice,
  footer,
  onPressMap,
  onDismiss,
}: MapModalProps): React.JSX.Element {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <AppModal aria-label={title} onRequestClose={onDismiss}>
      {/* On Android a modal is a separate window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={[styles.screen, { paddingBottom: insets.bottom }]}>
        <HeaderBar>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('map.close')} onPress={onDismiss} />
          </View>
        </HeaderBar>
        <View style={styles.fill}>
          <MapView ref={mapRef} markers={markers} onPress={onPressMap} />
          <AppText color="mutedText" allowFontScaling={false} style={styles.attribution}>
            {tileset.attribution}
          </AppText>
          {notice ? <View style={styles.notice}>{notice}</View> : null}
          <ZoomControls onZoom={levelCount => mapRef.current?.zoomBy(levelCount)} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.footer}
          contentContainerStyle={styles.footerContent}
        >
          {footer}
        </ScrollView>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  fill: { flex: 1 },
  attribution: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    fontSize: 11,
    backgroundColor: colors.surface,
  },
  notice: {
    position: 'absolute',
    top: spacing.xxl,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  footer: { flexGrow: 0, maxHeight: '40%', borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
