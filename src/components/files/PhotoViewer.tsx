import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing, useColors } from '../../config/theme';
import { useRemotePhoto } from '../../hooks/files/useRemotePhoto';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppModal, AppText, Banner, Button, IconButton } from '../common';
import { PhotoPager } from './PhotoPager';

type PhotoViewerProps = {
  paths: string[];
  currentPath: string;
  onChange: (path: string) => void;
  onDismiss: () => void;
};

/** Shows `currentPath` full screen, with the other `paths` a swipe away. */
export function PhotoViewer({
  paths,
  currentPath,
  onChange,
  onDismiss,
}: PhotoViewerProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { error, isFetching, refetch } = useRemotePhoto(currentPath, 'full');
  const pageIndex = paths.indexOf(currentPath);
  const title = t('photos.position', { position: pageIndex + 1, total: paths.length });

  function changePage(pageOffset: number): void {
    onChange(paths[pageIndex + pageOffset] ?? currentPath);
  }

  return (
    <AppModal aria-label={title} onRequestClose={onDismiss}>
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <PhotoPager paths={paths} pageIndex={pageIndex} onSwipe={changePage} />
        <View style={[styles.header, { top: insets.top }]}>
          {isFetching && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.onPrimary} />
          )}
          <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
        </View>
        <View style={[styles.footer, { bottom: insets.bottom + spacing.lg }]}>
          {error && !isFetching && (
            <>
              <Banner
                icon={CircleAlert}
                tone="danger"
                title={t('photos.loadFailed')}
                message={getErrorMessage(error)}
              />
              <Button label={t('common.retry')} onPress={refetch} />
            </>
          )}
          {paths.length > 1 && (
            <View style={styles.pageControls}>
              <IconButton
                icon={ChevronLeft}
                label={t('photos.previous')}
                isDisabled={pageIndex === 0}
                onPress={() => changePage(-1)}
              />
              <AppText aria-live="polite" variant="label" color="onPrimary" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon={ChevronRight}
                label={t('photos.next')}
                isDisabled={pageIndex === paths.length - 1}
                onPress={() => changePage(1)}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
  header: {
    position: 'absolute',
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  footer: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.md },
  pageControls: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.photoOverlay,
  },
  title: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
