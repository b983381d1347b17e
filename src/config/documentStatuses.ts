import type { LucideIcon } from 'lucide-react-native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileX from 'lucide-react-native/icons/file-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { DocumentStatus } from '../types/documents';
import type { Tone } from '../types/theme';

export const DOCUMENT_STATUSES: DocumentStatus[] = ['awaiting', 'signed', 'declined', 'withdrawn'];

export const DOCUMENT_APPEARANCE: Record<DocumentStatus, { icon: LucideIcon; tone: Tone }> = {
  awaiting: { icon: FilePenLine, tone: 'warning' },
  signed: { icon: FileCheck, tone: 'success' },
  declined: { icon: FileX, tone: 'danger' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
};
