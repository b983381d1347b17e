import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { Icon, Touchable, UnreadBadge } from '../common';

type ScrollToEndButtonProps = { unreadCount: number; onPress: () => void };

export function ScrollToEndButton({
  unreadCount,
  onPress,
}: ScrollToEndButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('threads.scrollToEnd', { count: unreadCount })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={ChevronDown} color="link" size={22} />
      <View aria-hidden style={styles.badge}>
        <UnreadBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  badge: { position: 'absolute', top: -spacing.md },
}));
