import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
