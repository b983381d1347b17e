import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { sizes, useColors } from '../../../config/theme';
import type { Export } from '../../../hooks/billing/reports/useExport';
import { IconButton, MenuSheet, type MenuItem } from '../../common';

const FORMATS = [
  { format: 'xlsx', icon: FileSpreadsheet, tone: 'success' },
  { format: 'csv', icon: FileText, tone: 'info' },
  { format: 'csv_semicolon', icon: FileText, tone: 'info' },
] as const;

type ExportButtonProps = Export & {
  label: string;
  /** Makes it an options button, whose sheet lists these actions before the export. */
  otherActions?: MenuItem[];
};

/** A header button that offers the spreadsheet formats. */
export function ExportButton({
  label,
  otherActions,
  isExporting,
  shareExport,
}: ExportButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const [openSheet, setOpenSheet] = useState<'options' | 'formats' | null>(null);

  if (isExporting) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.link}
        style={styles.spinner}
      />
    );
  }
  const formatItems = FORMATS.map(({ format, ...appearance }) => ({
    ...appearance,
    title: t(`monthEnd.formats.${format}.title`),
    subtitle: t(`monthEnd.formats.${format}.hint`),
    onPress: () => shareExport(format),
  }));
  const exportItem = { icon: Download, title: label, onPress: () => setOpenSheet('formats') };
  const sheets = {
    options: { title: t('monthEnd.options'), items: [...(otherActions ?? []), exportItem] },
    formats: { title: label, items: formatItems },
  };
  const firstSheet = otherActions ? 'options' : 'formats';
  return (
    <>
      <IconButton
        icon={otherActions ? Ellipsis : Download}
        label={sheets[firstSheet].title}
        onPress={() => setOpenSheet(firstSheet)}
      />
      {/* One sheet changes its rows, because iOS cannot open a second while the first is closing. */}
      {openSheet && <MenuSheet {...sheets[openSheet]} onDismiss={() => setOpenSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
