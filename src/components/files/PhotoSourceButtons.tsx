import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, opacity, radius, spacing } from '../../config/theme';
import type { PhotoSource } from '../../platform/types';
import { AppText, Icon, Touchable } from '../common';

const PHOTO_SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

type PhotoSourceButtonsProps = { isDisabled: boolean; onPress: (source: PhotoSource) => void };

/** Two buttons instead of a sheet, because iOS cannot present a picker while a sheet is closing. */
export function PhotoSourceButtons({
  isDisabled,
  onPress,
}: PhotoSourceButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.row, isDisabled && styles.disabledRow]}>
      {PHOTO_SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          disabled={isDisabled}
          onPress={() => onPress(source)}
          style={styles.button}
        >
          <Icon icon={icon} color="link" size={22} />
          <AppText variant="captionStrong" color="link" align="center">
            {t(`photos.sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  disabledRow: { opacity: opacity.disabled },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
    borderColor: colors.link,
    backgroundColor: colors.infoBackground,
  },
}));
