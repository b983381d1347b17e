import type { Links } from '../../src/platform/types';
import { FakeEventSource } from './FakeEventSource';

export class FakeLinks extends FakeEventSource<string> implements Links {
  prefix = 'quadra://';
  initialUrl: string | null = null;
  openedUrls: string[] = [];

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async consumeInitialUrl() {
    const url = this.initialUrl;
    this.initialUrl = null;
    return url;
  }
}
