import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { PUBLIC_SERVICES } from '../config/publicServices';
import { deferLink } from '../stores/deferredLinkStore';
import { useSessionStore } from '../stores/sessionStore';
import type { StackParamList } from '../types/navigation';
import { LINK_CONFIG } from './linkConfig';

const PUBLIC_ROUTES: (keyof StackParamList)[] = [
  ...PUBLIC_SERVICES.map(service => service.route),
  'ArticleDetail',
  'EventDetail',
  'News',
  'NewsDetail',
];

/** These show one of the caller's records, which only a guest with a token can have. */
const OWN_RECORD_ROUTES: (keyof StackParamList)[] = ['RequestDetail', 'Thread'];

/** The link is not in LINK_CONFIG, because a signed-in user has no such screen. */
function resolveUnlockLink(path: string): ReturnType<typeof getStateFromPath> {
  const route = getStateFromPath(path, { screens: { UnlockSignIn: 'unlock' } })?.routes[0];
  const { recipient, unlockKey }: Record<string, unknown> = { ...route?.params };
  if (!route || typeof recipient !== 'string' || typeof unlockKey !== 'string') {
    return undefined;
  }
  const guestRoutes = useSessionStore.getState().isGuest ? [{ name: 'Tabs' }] : [];
  return { routes: [...guestRoutes, { name: 'Welcome' }, route] };
}

/** Resolves a link while nobody is signed in. One that needs a user is deferred until sign-in. */
export function resolveSignedOutLink(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, LINK_CONFIG);
  const routeName = state && findFocusedRoute(state)?.name;
  if (!routeName || routeName === 'Home') {
    return resolveUnlockLink(path);
  }

  const { isGuest, accessToken } = useSessionStore.getState();
  const guestRoutes = accessToken ? [...PUBLIC_ROUTES, ...OWN_RECORD_ROUTES] : PUBLIC_ROUTES;
  if (isGuest && guestRoutes.some(name => name === routeName)) {
    return state;
  }
  deferLink(path);
  return isGuest ? { routes: [{ name: 'Tabs' }, { name: 'Welcome' }] } : undefined;
}
