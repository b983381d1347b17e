import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import { createThemedStyles, fonts, spacing } from '../config/theme';
import type { TabParamList } from './types';

const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Settings', icon: Settings },
];

const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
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
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={!isSelected && styles.inactiveLabel}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  inactiveLabel: { fontFamily: fonts.medium },
}));
