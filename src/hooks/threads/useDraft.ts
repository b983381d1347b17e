import { appendDraft, saveDraft, selectDraft, useDraftStore } from '../../stores/draftStore';
import { GUEST_OWNER_ID } from '../../stores/sessionStore';
import type { ThreadAddress } from '../../types/threads';
import { getThreadKey } from '../../utils/threads/threadAddress';
import { useSessionUser } from '../auth/useSessionUser';

type Draft = {
  text: string;
  setText: (text: string) => void;
  /** Keeps the existing text. */
  appendText: (text: string) => void;
};

/** A thread that has a target is addressed by it, so that every route to it shares one draft. */
export function useDraft(address: ThreadAddress): Draft {
  const ownerId = useSessionUser()?.id ?? GUEST_OWNER_ID;
  const threadKey = getThreadKey(address);
  return {
    text: useDraftStore(state => selectDraft(state, ownerId, threadKey)),
    setText: text => void saveDraft(ownerId, threadKey, text),
    appendText: text => void appendDraft(ownerId, threadKey, text),
  };
}
