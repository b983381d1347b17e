import FileText from 'lucide-react-native/icons/file-text';
import type { NotificationKind } from './types';

const CONTRACT_KIND: NotificationKind = {
  icon: FileText,
  tone: 'info',
  getPath: ({ refId }) => `contracts/${refId}`,
};

export const CONTRACT_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  contract_added: CONTRACT_KIND,
  contract_pdf_replaced: CONTRACT_KIND,
};
