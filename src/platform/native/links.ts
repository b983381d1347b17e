import { Linking } from 'react-native';
import type { Links } from '../types';

export function createLinks(): Links {
  let isInitialUrlConsumed = false;

  return {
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
}
