import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { Import } from '../../types/imports';
import type { Tone } from '../../types/theme';

export const IMPORT_APPEARANCE: Record<Import['status'], { icon: LucideIcon; tone: Tone }> = {
  draft: { icon: FileSpreadsheet, tone: 'info' },
  running: { icon: Clock, tone: 'warning' },
  completed: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
};
