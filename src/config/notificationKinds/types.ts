import type { LucideIcon } from 'lucide-react-native';
import type { Section } from '../../types/api';
import type { Tone } from '../theme';

/** A kind's headline is the translation `notificationKinds.{kind}`. */
export type NotificationKind = {
  icon: LucideIcon;
  tone: Tone;
  /** Returns the link path of the screen that shows the record. */
  getPath: (notification: { refId: string; section: Section }) => string;
};
