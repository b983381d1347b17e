import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { AppText } from '../common';
import { Skyline } from './Skyline';

export function GuestIntroCard(): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="onPrimary">
          {t('guests.introTitle')}
        </AppText>
        <AppText color="mutedOnPrimary">{t('guests.introMessage')}</AppText>
      </View>
      <Skyline />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  text: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.xs },
}));
