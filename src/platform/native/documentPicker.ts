import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { createFileError } from '../../utils/files/fileErrors';
import type { DocumentKind, DocumentPicker } from '../types';

const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  // Android file providers also label CSV files as plain text or as Excel 97 workbooks.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
  // Neither system has a type for MT940 files, whose extensions include .sta, .940 and .swi.
  bankStatement: [types.allFiles],
};

/**
 * A cloud provider's `content://` stream can fail or report no length during an upload, and React
 * Native reports both as a network error.
 */
async function copyToCache(uri: string): Promise<string> {
  // The name on disk is constant, because a provider's display name can contain "/".
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw createFileError('file_unavailable', copy.copyError);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [{ uri, name, type, size }] = await pick({ type: DOCUMENT_TYPES[kind] });
      return {
        uri: await copyToCache(uri),
        name: name ?? kind,
        mimeType: type ?? 'application/octet-stream',
        byteCount: size,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
