import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { sizes, useColors } from '../../../config/theme';
import { IconButton } from '../../common';

type ExportButtonProps = { isExporting: boolean; onPress: () => void };

export function ExportButton({ isExporting, onPress }: ExportButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();

  if (isExporting) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.link}
        style={styles.spinner}
      />
    );
  }
  return <IconButton icon={Download} label={t('billing.export')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
