import type { QueueEntry, QueueKind } from '../types/queue';
import type { Tone } from '../types/theme';

export const QUEUE_STATUS_TONES: Record<QueueEntry<QueueKind>['status'], Tone> = {
  queued: 'neutral',
  sending: 'warning',
  discarding: 'neutral',
  failed: 'danger',
  unconfirmed: 'warning',
};
