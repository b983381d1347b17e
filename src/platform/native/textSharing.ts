import { Share } from 'react-native';
import type { TextSharing } from '../types';

export const textSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
