import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useOpenLink } from '../../hooks/common/useOpenLink';
import type { PdfState } from '../../hooks/files/usePdf';
import { usePlatform } from '../../platform/PlatformContext';
import { EmptyState, QueryFallback, StaleDataBanner } from '../common';
import { DownloadStatus } from './DownloadStatus';

type PdfContentProps = {
  pdf: PdfState;
  /** Called when the viewer has drawn the PDF, or has failed to. */
  onRenderEnd?: (isRendered: boolean) => void;
};

/** A PDF with its progress, error and offline states. It fills a ScreenLayout that does not scroll. */
export function PdfContent({
  pdf: { query, file, progress },
  onRenderEnd,
}: PdfContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const openLink = useOpenLink(t('files.linkFailed'));
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (!query.data || !file) {
    const hasFailed = query.isError && !query.isFetching;
    return (
      <ScrollView contentContainerStyle={styles.status}>
        {hasFailed ? <QueryFallback query={query} /> : <DownloadStatus progress={progress} />}
      </ScrollView>
    );
  }

  const { resolvedUri, isCurrent, updatedAtMs } = query.data;

  function handleRenderError(): void {
    setUnreadableUri(resolvedUri);
    onRenderEnd?.(false);
  }

  if (resolvedUri === unreadableUri) {
    return (
      <ScrollView contentContainerStyle={styles.status}>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('files.renderFailedTitle')}
          message={t('files.renderFailedMessage')}
        />
      </ScrollView>
    );
  }

  return (
    <>
      {!isCurrent && (
        <View style={styles.banner}>
          <StaleDataBanner
            query={{ data: file, dataUpdatedAt: updatedAtMs, isRefetchError: true }}
          />
        </View>
      )}
      <PdfView
        file={{ ...file, uri: resolvedUri }}
        onLoad={() => onRenderEnd?.(true)}
        onError={handleRenderError}
        onLinkPress={openLink}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
