import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, UnreadBadge } from '../components/common';
import { createThemedStyles, fonts, radius, shadows, spacing } from '../config/theme';
import { useHome } from '../hooks/home/useHome';
import type { TabParamList } from '../types/navigation';

type TabItem = { name: keyof TabParamList; icon: LucideIcon };

// Each group takes half of the bar, so the New request button is centred for any tab count.
const LEADING_TABS: TabItem[] = [
  { name: 'Home', icon: House },
  { name: 'Requests', icon: ClipboardList },
];
const TRAILING_TABS: TabItem[] = [
  { name: 'Chats', icon: MessageCircle },
  { name: 'Settings', icon: Settings },
];

const MAX_LABEL_SCALE = 1.2;
const BADGE_MAX_WIDTH = 48;
const CREATE_BUTTON_SIZE = 56;
const CREATE_BUTTON_OVERHANG = 18;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadMessageCount = useHome().data?.unreadMessages.totalCount ?? 0;

  function renderTab({ name, icon }: TabItem): React.JSX.Element {
    const isSelected = state.routeNames[state.index] === name;
    const color = isSelected ? 'link' : 'mutedText';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon icon={icon} size={24} color={color} />
        <AppText
          variant="badge"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={!isSelected && styles.inactiveLabel}
        >
          {t(`tabs.${name}`)}
        </AppText>
        {name === 'Chats' && (
          <View style={styles.badge}>
            <UnreadBadge count={unreadMessageCount} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={styles.tabGroup}>{LEADING_TABS.map(renderTab)}</View>
        <View style={styles.tabGroup}>{TRAILING_TABS.map(renderTab)}</View>
      </View>
      <Touchable
        aria-label={t('requestForms.newRequest')}
        onPress={() => navigation.navigate('NewRequest')}
        style={styles.createButton}
      >
        <Icon icon={Plus} size={26} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Android can drop a touch outside the parent's bounds, so the container includes the overhang.
  container: {
    marginTop: -CREATE_BUTTON_OVERHANG,
    paddingTop: CREATE_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    gap: CREATE_BUTTON_SIZE + spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    width: BADGE_MAX_WIDTH,
    alignItems: 'flex-start',
    marginLeft: 2,
    pointerEvents: 'none',
  },
  inactiveLabel: { fontFamily: fonts.medium },
  createButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
