import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { Divider, Icon, Touchable } from '../common';

type ZoomControlsProps = { onZoom: (levelCount: number) => void };

export function ZoomControls({ onZoom }: ZoomControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <Touchable aria-label={t('map.zoomIn')} onPress={() => onZoom(1)} style={styles.button}>
        <Icon icon={Plus} />
      </Touchable>
      <Divider />
      <Touchable aria-label={t('map.zoomOut')} onPress={() => onZoom(-1)} style={styles.button}>
        <Icon icon={Minus} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: { alignItems: 'center', justifyContent: 'center' },
}));
