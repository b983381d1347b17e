import type { Clipboard } from '../../src/platform/types';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string) {
    this.text = text;
  }
}
