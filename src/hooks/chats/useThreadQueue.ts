import { useMemo } from 'react';
import type { MessageContent, Thread, ThreadAddress } from '../../types/chats';
import type { UnsentMessage } from '../../types/queue';
import { getThreadKey, hasAddress } from '../../utils/chats/threadAddress';
import { useSessionUser } from '../auth/useSessionUser';
import { useQueue, useQueueEntries } from '../queue/useQueue';

type ThreadQueue = {
  /** Oldest first. */
  entries: UnsentMessage[];
  /** Resolves once the message is stored. `replacedClientId` is the failed message that it edits. */
  enqueueMessage: (content: MessageContent, replacedClientId?: string) => Promise<void>;
  retryMessage: (clientId: string) => void;
};

/** The part of the offline queue that belongs to one thread. `thread` is undefined until it loads. */
export function useThreadQueue(address: ThreadAddress, thread: Thread | undefined): ThreadQueue {
  const queue = useQueue();
  const allEntries = useQueueEntries('message');
  const user = useSessionUser();

  const entries = useMemo(
    () =>
      allEntries.filter(({ payload }) =>
        thread
          ? hasAddress(thread, payload.address)
          : getThreadKey(payload.address) === getThreadKey(address),
      ),
    [allEntries, address, thread],
  );

  // An id saves the sender a request, but a guest's thread can get another id at sign-in, and Chats
  // identifies a thread without a message only by its target.
  const queuedAddress =
    user && thread?.lastMessage ? { threadId: thread.id } : (thread?.target ?? address);

  return {
    entries,
    enqueueMessage: ({ text, photo }, replacedClientId) =>
      queue.enqueueItem({
        kind: 'message',
        payload: { address: queuedAddress, text },
        photos: photo && [photo],
        replacedClientId,
      }),
    retryMessage: clientId => void queue.retryItem(clientId),
  };
}
