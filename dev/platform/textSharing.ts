import type { TextSharing } from '../../src/platform/types';

export const textSharing: TextSharing = {
  async shareText(text) {
    // eslint-disable-next-line no-alert -- Desktop browsers have no share sheet.
    window.prompt('A phone opens its share sheet with this text:', text);
  },
};
