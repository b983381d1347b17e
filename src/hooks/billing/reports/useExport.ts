import type { ExportFormat } from '../../../types/monthEnd';
import { useShareRemoteFile } from '../../files/useShareRemoteFile';

export type Export = { isExporting: boolean; shareExport: (format: ExportFormat) => void };

const WORKBOOK_FILE = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const CSV_FILE = { extension: 'csv', mimeType: 'text/csv' };

/** Downloads a spreadsheet and opens the share sheet with it. */
export function useExport(baseName: string, getPath: (format: ExportFormat) => string): Export {
  const shareRemoteFile = useShareRemoteFile();

  function shareExport(format: ExportFormat): void {
    const { extension, mimeType } = format === 'xlsx' ? WORKBOOK_FILE : CSV_FILE;
    shareRemoteFile.mutate({ path: getPath(format), name: `${baseName}.${extension}`, mimeType });
  }

  return { isExporting: shareRemoteFile.isPending, shareExport };
}
