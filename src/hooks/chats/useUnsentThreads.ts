import type { Thread, ThreadContact, ThreadTarget } from '../../types/chats';
import { getThreadKey, hasAddress } from '../../utils/chats/threadAddress';
import { useQueueEntries } from '../queue/useQueue';

type UnsentThread = Thread & { target: ThreadTarget };

function createEmptyThread({ target, section, contactName }: ThreadContact): UnsentThread {
  return {
    id: getThreadKey(target),
    kind: target.kind,
    section,
    target,
    contactName,
    isOwner: true,
    memberIds: [],
    ownerMemberships: [],
    title: null,
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    canSend: true,
    isContactBlocked: false,
    isFormerMentor: false,
  };
}

/** The threads of those `contacts` whose first message is still in the queue. The server lists none of them. */
export function useUnsentThreads(contacts: ThreadContact[]): UnsentThread[] {
  const entries = useQueueEntries('message');
  return contacts
    .map(createEmptyThread)
    .filter(thread => entries.some(({ payload }) => hasAddress(thread, payload.address)));
}
