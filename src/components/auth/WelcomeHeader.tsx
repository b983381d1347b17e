import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../config/theme';
import { AppText, DecorativeCircles } from '../common';
import { Logo } from './Logo';

const LOGO_SIZE = 48;
const TOP_PADDING = 56;

export function WelcomeHeader(): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + TOP_PADDING }]}>
      <DecorativeCircles />
      <Logo size={LOGO_SIZE} />
      <AppText role="heading" variant="display" color="onPrimary" style={styles.name}>
        {t('common.appName')}
      </AppText>
      <AppText variant="bodyLarge" color="mutedOnPrimary">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingHorizontal: spacing.xl, paddingBottom: 40, backgroundColor: colors.primary },
  name: { marginTop: spacing.xl },
}));
