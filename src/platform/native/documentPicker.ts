import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { DocumentKind, DocumentPicker } from '../types';

const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  // Android file providers also label CSV files as plain text or as Excel 97 workbooks.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
};

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [{ uri, name, type, size }] = await pick({ type: DOCUMENT_TYPES[kind] });
      return {
        uri,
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
