import { useEffect, useEffectEvent } from 'react';
import { useDraft } from '../../hooks/chats/useDraft';
import type { MessageContent, ThreadAddress } from '../../types/chats';
import { Composer } from './Composer';

type DraftComposerProps = {
  address: ThreadAddress;
  /** A reply that was started in one of these threads continues here. */
  mergedThreadIds: string[] | undefined;
  onSend: (content: MessageContent) => Promise<void>;
};

/** Reads the draft below the screen, so that a keystroke does not render the message list. */
export function DraftComposer({
  address,
  mergedThreadIds,
  onSend,
}: DraftComposerProps): React.JSX.Element {
  const draft = useDraft(address);
  const moveDraft = useEffectEvent((threadId: string) => draft.moveFrom({ threadId }));

  useEffect(() => {
    mergedThreadIds?.forEach(threadId => moveDraft(threadId));
  }, [mergedThreadIds]);

  return <Composer draft={draft} onSend={content => onSend(content)} />;
}
