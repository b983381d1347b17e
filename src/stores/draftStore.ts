import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalFile } from '../types/files';
import { GUEST_OWNER_ID } from './sessionStore';
import { storage } from './storage';

/** `file` is a persisted copy, which services/draftPhotos.ts creates and deletes. */
export type DraftPhoto = { ownerId: string; threadKey: string; file: LocalFile };

type DraftState = {
  /** The unsent text of each composer, by owner id and then by thread key. */
  drafts: Record<string, Record<string, string>>;
  /** Keeps its initial value when the stored state is from a release without it. */
  photos: DraftPhoto[];
};

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: {}, photos: [] }), {
    name: 'drafts',
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

export function selectDraft({ drafts }: DraftState, ownerId: string, threadKey: string): string {
  return drafts[ownerId]?.[threadKey] ?? '';
}

export function selectDraftPhotos(
  { photos }: DraftState,
  ownerId: string,
  threadKey: string,
): LocalFile[] {
  return photos
    .filter(photo => photo.ownerId === ownerId && photo.threadKey === threadKey)
    .map(photo => photo.file);
}

/** Applies the change at once, and resolves when it is in storage. */
export async function saveDraft(ownerId: string, threadKey: string, text: string): Promise<void> {
  await useDraftStore.setState(({ drafts }) => {
    const ownDrafts = { ...drafts[ownerId], [threadKey]: text };
    if (text === '') {
      delete ownDrafts[threadKey];
    }
    return { drafts: { ...drafts, [ownerId]: ownDrafts } };
  });
}

/** Adds `text` on a new line, unless the draft already contains it. */
export async function appendDraft(ownerId: string, threadKey: string, text: string): Promise<void> {
  const draft = selectDraft(useDraftStore.getState(), ownerId, threadKey).trimEnd();
  if (!draft.includes(text.trim())) {
    await saveDraft(ownerId, threadKey, draft === '' ? text : `${draft}\n${text}`);
  }
}

/** Appends the text and the photos of the thread `fromKey` to those of `toKey`. */
export async function moveDraft(ownerId: string, fromKey: string, toKey: string): Promise<void> {
  await appendDraft(ownerId, toKey, selectDraft(useDraftStore.getState(), ownerId, fromKey));
  await saveDraft(ownerId, fromKey, '');
  await useDraftStore.setState(({ photos }) => ({
    photos: photos.map(photo =>
      photo.ownerId === ownerId && photo.threadKey === fromKey
        ? { ...photo, threadKey: toKey }
        : photo,
    ),
  }));
}

/** Passes a guest's drafts to `userId`, and erases those of any other user. */
export async function claimDrafts(userId: string): Promise<void> {
  const guestDrafts = useDraftStore.getState().drafts[GUEST_OWNER_ID] ?? {};
  for (const [threadKey, text] of Object.entries(guestDrafts)) {
    await appendDraft(userId, threadKey, text);
  }
  await useDraftStore.setState(({ drafts }) => ({ drafts: { [userId]: drafts[userId] ?? {} } }));
}

export async function eraseDrafts(): Promise<void> {
  await useDraftStore.setState({ drafts: {} });
}
