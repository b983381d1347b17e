import { create } from 'zustand';

/** The thread on the screen. Its route has no id when the thread was opened by its target. */
export const useOpenThreadStore = create<{ threadId: string | undefined }>(() => ({
  threadId: undefined,
}));
