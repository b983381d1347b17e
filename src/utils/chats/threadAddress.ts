import type { Section } from '../../types/api';
import type { Thread, ThreadAddress, ThreadTarget } from '../../types/chats';

type ThreadParams = { threadId?: string; kind?: string; section?: string; mentorId?: string };

/** Reads a route's parameters, which can come from a link. The default is the support thread. */
export function parseThreadAddress(params: ThreadParams = {}): ThreadAddress {
  const { threadId, kind, section, mentorId } = params;
  if (threadId) {
    return { threadId };
  }
  if (kind === 'manager' && (section === 'apartment' || section === 'office')) {
    return { kind, section };
  }
  if (kind === 'mentor' && mentorId) {
    return { kind, mentorId };
  }
  return { kind: kind === 'admin' ? 'admin' : 'support' };
}

export function getThreadKey(address: ThreadAddress): string {
  if ('threadId' in address) {
    return address.threadId;
  }
  switch (address.kind) {
    case 'manager':
      return `manager:${address.section}`;
    case 'mentor':
      return `mentor:${address.mentorId}`;
    default:
      return address.kind;
  }
}

export function hasAddress(thread: Thread, address: ThreadAddress): boolean {
  const { id, target, mergedThreadIds = [] } = thread;
  return [id, target && getThreadKey(target), ...mergedThreadIds].includes(getThreadKey(address));
}

/** Returns the thread in which a member writes to the staff of `section`. */
export function getStaffTarget(section: Section): Exclude<ThreadTarget, { kind: 'mentor' }> {
  switch (section) {
    case 'school':
      return { kind: 'admin' };
    case 'apartment':
    case 'office':
      return { kind: 'manager', section };
    default:
      return { kind: 'support' };
  }
}
