import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { GUEST_OWNER_ID } from './sessionStore';
import { storage } from './storage';

/** The unsent text of each composer, by owner id and then by thread key. */
type DraftState = { drafts: Record<string, Record<string, string>> };

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: {} }), {
    name: 'drafts',
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

export function selectDraft({ drafts }: DraftState, ownerId: string, threadKey: string): string {
  return drafts[ownerId]?.[threadKey] ?? '';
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
