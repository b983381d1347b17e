import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { DownloadProgress } from '../../platform/types';
import { formatFileSize } from '../../utils/files/fileSize';
import { AppText, EmptyState, ProgressBar } from '../common';

type DownloadStatusProps = { progress: DownloadProgress | null };

export function DownloadStatus({ progress }: DownloadStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const { receivedBytes = 0, totalBytes = null } = progress ?? {};

  return (
    <View>
      <EmptyState icon={FileDown} title={t('files.opening')} message={t('files.offlineHint')} />
      <View style={styles.progress}>
        <ProgressBar
          label={t(progress ? 'files.downloading' : 'common.loading')}
          percent={totalBytes === null ? 0 : Math.min(receivedBytes / totalBytes, 1) * 100}
        />
        {totalBytes !== null && (
          <AppText variant="captionMedium" color="mutedText" align="center" style={styles.size}>
            {t('files.progress', {
              received: formatFileSize(receivedBytes),
              total: formatFileSize(totalBytes),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  size: { fontVariant: ['tabular-nums'] },
});
