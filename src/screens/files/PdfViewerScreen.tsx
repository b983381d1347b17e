import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader, ScreenLayout } from '../../components/common';
import { PdfContent } from '../../components/files/PdfContent';
import { usePdf } from '../../hooks/files/usePdf';
import { useShareFile } from '../../hooks/files/useShareFile';
import type { ScreenProps } from '../../types/navigation';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>): React.JSX.Element {
  const { t } = useTranslation();
  const { title, subtitle, filePath } = route.params;
  const pdf = usePdf({ path: filePath, name: `${title} ${subtitle}.pdf` });
  const shareFile = useShareFile();
  const { file } = pdf;

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={
        file && (
          <Button icon={Share} label={t('files.share')} onPress={() => shareFile.mutate(file)} />
        )
      }
      isScrollable={false}
    >
      <PdfContent pdf={pdf} />
    </ScreenLayout>
  );
}
