import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;
const MAX_TEXT_SCALE = 1.3;

type UnreadBadgeProps = { count: number; isSmall?: boolean };

/** Renders nothing when `count` is 0. */
export function UnreadBadge({ count, isSmall }: UnreadBadgeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const styles = useStyles();

  if (count === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={t('notifications.unreadCount', { unreadCount: count })}
      style={[styles.badge, isSmall && styles.smallBadge]}
    >
      <AppText
        variant="badge"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={isSmall && styles.smallText}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.destructive,
  },
  smallBadge: { minWidth: 16, paddingHorizontal: 4, paddingVertical: 1 },
  smallText: { fontSize: 11, lineHeight: 14 },
}));
