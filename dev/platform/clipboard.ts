import type { Clipboard } from '../../src/platform/types';

export const clipboard: Clipboard = {
  copyText: text => void navigator.clipboard.writeText(text),
};
