import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../config/theme';
import { AppText } from '../common';

export function UnreadSeparator(): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <AppText role="heading" variant="badge" color="info" align="center">
        {t('threads.unreadSeparator')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  separator: {
    marginHorizontal: -spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.infoBackground,
  },
}));
