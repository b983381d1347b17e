import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText, ProgressBar } from '../common';

type UploadProgressProps = {
  /** From 0 to 1. Null renders nothing. */
  fraction: number | null;
};

export function UploadProgress({ fraction }: UploadProgressProps): React.JSX.Element | null {
  const { t } = useTranslation();

  if (fraction === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="caption" color="mutedText">
        {t('requestForms.sendingPhotos')}
      </AppText>
      <ProgressBar label={t('requestForms.sendingPhotos')} percent={fraction * 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
