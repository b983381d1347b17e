import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ThreadAddress } from '../../types/chats';
import type { UnsentMessage } from '../../types/queue';
import { showErrorToast } from '../../utils/toasts';
import { useQueue } from '../queue/useQueue';
import { useDraft } from './useDraft';

/** Moves failed messages, and then the draft of `source`, to the composer of `destination`. */
export function useMoveUnsentMessages(
  source: ThreadAddress,
  destination: ThreadAddress,
  onMoved: () => void,
): UseMutationResult<void, Error, UnsentMessage[]> {
  const queue = useQueue();
  const draft = useDraft(destination);

  async function moveMessages(entries: UnsentMessage[]): Promise<void> {
    await draft.addPhotos(entries.flatMap(({ photos }) => photos.map(({ file }) => file)));
    const texts = entries.map(({ payload }) => payload.text).filter(text => text !== '');
    draft.appendText(texts.join('\n'));
    draft.moveFrom(source);
    for (const { clientId } of entries) {
      await queue.discardItem(clientId);
    }
  }

  return useMutation({
    mutationFn: moveMessages,
    onSuccess: onMoved,
    onError: error => showErrorToast(error),
  });
}
