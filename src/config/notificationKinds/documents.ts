import { DOCUMENT_APPEARANCE } from '../documentStatuses';
import type { NotificationKind } from './types';

const getPath: NotificationKind['getPath'] = ({ refId }) => `documents/${refId}`;

export const DOCUMENT_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  document_awaiting: { ...DOCUMENT_APPEARANCE.awaiting, getPath },
  document_signed: { ...DOCUMENT_APPEARANCE.signed, getPath },
  document_declined: { ...DOCUMENT_APPEARANCE.declined, getPath },
  document_withdrawn: { ...DOCUMENT_APPEARANCE.withdrawn, getPath },
};
