import type { PushListener, PushService } from '../../src/platform/types';
import { LongPollPushService } from '../../src/services/notifications/longPollPushService';
import type { PushMessage } from '../../src/types/notifications';
import type { Unsubscribe } from '../../src/types/subscriptions';

const MESSAGE_INTERVAL_MS = 2000;

/** Delivers the messages of `delegate`, and scripted ones on demand. */
class ScriptedPushService implements PushService {
  private readonly delegate: PushService;
  private readonly listeners = new Set<PushListener>();
  private readonly timers: ReturnType<typeof setTimeout>[] = [];

  constructor(delegate: PushService) {
    this.delegate = delegate;
  }

  register(): Unsubscribe {
    const unregister = this.delegate.register();
    return () => {
      unregister();
      this.timers.splice(0).forEach(timer => clearTimeout(timer));
    };
  }

  onMessage(listener: PushListener): Unsubscribe {
    const unsubscribe = this.delegate.onMessage(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribe();
      this.listeners.delete(listener);
    };
  }

  playScript(messages: PushMessage[]): void {
    messages.forEach((message, index) => {
      const emitMessage = (): void => this.listeners.forEach(listener => listener(message));
      this.timers.push(setTimeout(emitMessage, index * MESSAGE_INTERVAL_MS));
    });
  }
}

export const pushService = new ScriptedPushService(new LongPollPushService());
