import { create } from 'zustand';

/** `path` is a link that arrived while nobody was signed in. It opens after sign-in. */
export const useDeferredLinkStore = create<{ path: string | null }>(() => ({ path: null }));

export function deferLink(path: string): void {
  useDeferredLinkStore.setState({ path: path.startsWith('/') ? path : `/${path}` });
}

export function clearDeferredLink(): void {
  useDeferredLinkStore.setState({ path: null });
}
