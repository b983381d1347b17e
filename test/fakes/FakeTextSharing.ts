import type { TextSharing } from '../../src/platform/types';

export class FakeTextSharing implements TextSharing {
  sharedTexts: string[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }
}
