import { Linking } from 'react-native';
import type { Links } from '../types';

let isInitialUrlConsumed = false;

export const links: Links = {
  prefix: 'quadra://',

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async consumeInitialUrl() {
    if (isInitialUrlConsumed) {
      return null;
    }
    isInitialUrlConsumed = true;
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
