import { useShallow } from 'zustand/react/shallow';
import { usePlatform } from '../../platform/PlatformContext';
import { addDraftPhotos, removeDraftPhotos } from '../../services/chats/draftPhotos';
import {
  appendDraft,
  moveDraft,
  saveDraft,
  selectDraft,
  selectDraftPhotos,
  useDraftStore,
} from '../../stores/draftStore';
import { GUEST_OWNER_ID } from '../../stores/sessionStore';
import type { MessageDraft, ThreadAddress } from '../../types/chats';
import { getThreadKey } from '../../utils/chats/threadAddress';
import { useSessionUser } from '../auth/useSessionUser';

type StoredDraft = MessageDraft & {
  /** Keeps the existing text. */
  appendText: (text: string) => void;
  /** Appends the draft of the thread `source`, and empties that one. */
  moveFrom: (source: ThreadAddress) => void;
};

/** A thread that has a target is addressed by it, so that every route to it shares one draft. */
export function useDraft(address: ThreadAddress): StoredDraft {
  const { fileStore } = usePlatform();
  const ownerId = useSessionUser()?.id ?? GUEST_OWNER_ID;
  const threadKey = getThreadKey(address);
  return {
    text: useDraftStore(state => selectDraft(state, ownerId, threadKey)),
    photos: useDraftStore(useShallow(state => selectDraftPhotos(state, ownerId, threadKey))),
    setText: text => void saveDraft(ownerId, threadKey, text),
    appendText: text => void appendDraft(ownerId, threadKey, text),
    addPhotos: files => addDraftPhotos(fileStore, { ownerId, threadKey }, files),
    removePhoto: ({ uri }) => void removeDraftPhotos(fileStore, photo => photo.file.uri === uri),
    moveFrom: source => void moveDraft(ownerId, getThreadKey(source), threadKey),
  };
}
