import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getStatementPdfRoute } from '../../../utils/billing/pdfRoutes';
import { AppText, BottomSheet, IconButton, MenuCard } from '../../common';

type StatementDownloadButtonProps = { account: { id: string; name: string }; years: number[] };

/** Opens the PDF of a year. It asks which one only when `years` has several. */
export function StatementDownloadButton({
  account,
  years,
}: StatementDownloadButtonProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const [firstYear] = years;

  function openPdf(year: number): void {
    setIsChoosingYear(false);
    navigation.navigate('PdfViewer', getStatementPdfRoute(account, year));
  }

  if (firstYear === undefined) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Download}
        label={t('statement.download')}
        onPress={() => (years.length > 1 ? setIsChoosingYear(true) : openPdf(firstYear))}
      />
      <BottomSheet
        isVisible={isChoosingYear}
        title={t('statement.downloadTitle')}
        onDismiss={() => setIsChoosingYear(false)}
      >
        <AppText color="mutedText">{t('statement.downloadHint')}</AppText>
        <MenuCard
          items={years.map(year => ({
            icon: FileText,
            title: String(year),
            onPress: () => openPdf(year),
          }))}
        />
      </BottomSheet>
    </>
  );
}
