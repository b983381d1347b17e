import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import type { LocalFile } from '../../types/files';
import { Icon, IconTile, ProgressBar, Touchable } from '../common';
import { LocalThumbnail } from './Thumbnail';

type EditablePhotoProps = {
  photo: LocalFile;
  /** Starts at 1. */
  position: number;
  /** Shows a progress bar. */
  percent: number | undefined;
  hasUploadError: boolean;
  isRemovable: boolean;
  onRemove: () => void;
};

export function EditablePhoto({
  photo,
  position,
  percent,
  hasUploadError,
  isRemovable,
  onRemove,
}: EditablePhotoProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View>
      <LocalThumbnail photo={photo} />
      {hasUploadError && (
        <View style={[StyleSheet.absoluteFill, styles.overlay, styles.errorOverlay]}>
          <IconTile icon={CircleAlert} tone="danger" size="small" />
        </View>
      )}
      {!hasUploadError && percent !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ProgressBar
            label={t('photos.uploading', { position })}
            percent={percent}
            color="onPrimary"
            trackColor="trackOnPrimary"
          />
        </View>
      )}
      {isRemovable && (
        <Touchable
          aria-label={t('photos.remove', { position })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeCircle}>
            <Icon icon={X} color="onPrimary" size={14} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.backdrop,
  },
  errorOverlay: { borderWidth: 2, borderColor: colors.danger },
  removeTarget: { position: 'absolute', right: 0, alignItems: 'flex-end', padding: spacing.xs },
  removeCircle: { padding: 5, borderRadius: radius.full, backgroundColor: colors.photoOverlay },
}));
