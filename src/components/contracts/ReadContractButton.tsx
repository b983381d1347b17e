import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useOfflineFileStore } from '../../stores/offlineFileStore';
import type { Contract } from '../../types/contracts';
import { formatFileSize } from '../../utils/files/fileSize';
import { joinDetails } from '../../utils/text';
import { AppText, Button } from '../common';

type ReadContractButtonProps = { contract: Contract };

export function ReadContractButton({ contract }: ReadContractButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { number, pdfUrl, pdfByteCount } = contract;
  const hasOfflineCopy = useOfflineFileStore(({ copies }) =>
    copies.some(copy => copy.path === pdfUrl),
  );

  function openPdf(): void {
    navigation.navigate('PdfViewer', {
      title: t('contracts.contract'),
      subtitle: number,
      filePath: pdfUrl,
    });
  }

  return (
    <>
      <Button icon={FileText} label={t('contracts.read')} onPress={openPdf} />
      <AppText variant="caption" color="mutedText" align="center">
        {joinDetails(
          t('contracts.pdfSize', { size: formatFileSize(pdfByteCount) }),
          hasOfflineCopy ? t('contracts.pdfSaved') : null,
        )}
      </AppText>
    </>
  );
}
