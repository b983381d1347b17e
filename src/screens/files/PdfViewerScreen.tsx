import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useDownload } from '../../hooks/files/useDownload';
import { useShareFile } from '../../hooks/files/useShareFile';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformContext';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>): React.JSX.Element {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const { title, subtitle, filePath } = route.params;
  const downloadQuery = useDownload({
    path: filePath,
    name: `${title} ${subtitle}.pdf`,
    mimeType: 'application/pdf',
  });
  const shareFile = useShareFile();
  const [hasRenderError, setHasRenderError] = useState(false);

  if (!downloadQuery.data) {
    return <ScreenFallback title={title} query={downloadQuery} />;
  }

  const file = downloadQuery.data;
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={
        <Button icon={Share} label={t('files.share')} onPress={() => shareFile.mutate(file)} />
      }
      isScrollable={false}
    >
      {hasRenderError ? (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('files.renderFailedTitle')}
          message={t('files.renderFailedMessage')}
        />
      ) : (
        <PdfView file={file} onError={() => setHasRenderError(true)} />
      )}
    </ScreenLayout>
  );
}
