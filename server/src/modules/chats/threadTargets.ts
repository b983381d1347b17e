import type { Section } from '../../common/schemas.js';
import type { ThreadKey, ThreadRow } from './threads.repository.js';
import type { ThreadTarget } from './threads.schemas.js';

export function toThreadKey(ownerId: string, target: ThreadTarget): ThreadKey {
  switch (target.kind) {
    case 'admin':
      return { ownerId, kind: 'admin', section: 'school' };
    case 'manager':
      return { ownerId, kind: 'manager', section: target.section };
    case 'mentor':
      return { ownerId, kind: 'mentor', section: 'school', recipientId: target.mentorId };
    case 'support':
      return { ownerId, kind: 'support', section: 'city' };
  }
}

/** Returns undefined for class and expert threads, which no target opens. */
export function toThreadTarget({
  kind,
  section,
  recipientId,
}: Pick<ThreadRow, 'kind' | 'section' | 'recipientId'>): ThreadTarget | undefined {
  if (kind === 'admin' || kind === 'support') {
    return { kind };
  }
  if (kind === 'manager' && (section === 'apartment' || section === 'office')) {
    return { kind, section };
  }
  if (kind === 'mentor' && recipientId) {
    return { kind, mentorId: recipientId };
  }
  return undefined;
}

/** Returns the target whose threads are in the shared inbox of `section`. */
export function getStaffTarget(section: Exclude<Section, 'expert'>): ThreadTarget {
  switch (section) {
    case 'school':
      return { kind: 'admin' };
    case 'city':
      return { kind: 'support' };
    default:
      return { kind: 'manager', section };
  }
}
