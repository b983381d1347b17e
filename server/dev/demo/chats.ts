import { randomUUID } from 'node:crypto';
import type { AuthenticatedUser } from '../../src/common/access.js';
import {
  addDays,
  addMilliseconds,
  getLocalInstant,
  getToday,
  MINUTE_MS,
} from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { SessionService } from '../../src/modules/auth/sessions.service.js';
import { createModules, type Services } from '../../src/modules/index.js';
import { loadCaller } from '../callers.js';
import { getClassThreadId } from '../chatFixtures.js';
import { FakeClock } from '../fakeClock.js';
import { DEMO_CLASSES } from './accounts.js';
import {
  DEMO_CONVERSATIONS,
  type DemoConversation,
  type DemoMessage,
  type DemoSender,
} from './chatScenarios.js';
import { uploadDemoPhoto } from './files.js';
import { createDemoId } from './ids.js';

const MESSAGE_INTERVAL_MS = 7 * MINUTE_MS;

/** Sends conversations through the real services, on a clock that is set to the past. */
class ChatSeeder {
  private readonly clock = new FakeClock();
  private readonly services: Services;

  constructor(private readonly dependencies: Dependencies) {
    this.services = createModules({ ...dependencies, clock: this.clock }).services;
  }

  async seedConversation({
    thread,
    start,
    messages,
    readBy = [],
  }: DemoConversation): Promise<void> {
    this.clock.setTime(this.getStartTime(start));
    const [[firstSender]] = messages;
    const threadId = await this.openThread(firstSender, thread);

    for (const message of messages) {
      await this.sendMessage(threadId, message);
      this.clock.advanceTime(MESSAGE_INTERVAL_MS);
    }
    for (const reader of readBy) {
      await this.services.readMarkService.markThreadRead(await this.getCaller(reader), threadId);
    }
  }

  private async openThread(
    sender: DemoSender,
    thread: DemoConversation['thread'],
  ): Promise<string> {
    if (typeof thread === 'string') {
      return getClassThreadId(this.dependencies.db, DEMO_CLASSES[thread].id);
    }
    const caller = await this.getCaller(sender);
    if ('parent' in thread) {
      return this.services.threadRecipientService.startThread(caller, {
        userId: createDemoId(thread.parent),
        section: 'school',
        senderRole: 'staff',
      });
    }
    return 'listingTitle' in thread
      ? this.services.listingService.openThread(caller, createDemoId(thread.listingTitle))
      : this.services.threadContactService.openThread(caller, thread);
  }

  private async sendMessage(threadId: string, [sender, text, options]: DemoMessage): Promise<void> {
    const { messageReportService, messageService, readMarkService } = this.services;
    const caller = await this.getCaller(sender);
    const photo =
      options?.picture && (await uploadDemoPhoto(this.dependencies, caller.id, options.picture));
    const draft = { clientId: randomUUID(), text, photoId: photo?.id };

    await readMarkService.markThreadRead(caller, threadId);
    const { record: message } = await messageService.sendMessage(
      caller,
      threadId,
      draft,
      '127.0.0.1',
    );
    for (const reporter of options?.reportedBy ?? []) {
      await messageReportService.reportMessage(await this.getCaller(reporter), message.id);
    }
  }

  private getCaller(sender: DemoSender): Promise<AuthenticatedUser> {
    return loadCaller(this.dependencies.db, createDemoId(sender));
  }

  private getStartTime(start: DemoConversation['start']): Date {
    const { clock, config } = this.dependencies;
    if ('minutesAgo' in start) {
      return addMilliseconds(clock.now(), -start.minutesAgo * MINUTE_MS);
    }
    const date = addDays(getToday(this.dependencies), -start.daysAgo);
    return getLocalInstant(date, start.time, config.TIME_ZONE);
  }
}

export async function seedConversations(
  dependencies: Dependencies,
  conversations: DemoConversation[],
): Promise<void> {
  const seeder = new ChatSeeder(dependencies);
  for (const conversation of conversations) {
    await seeder.seedConversation(conversation);
  }
}

export async function seedChats(dependencies: Dependencies): Promise<void> {
  const guest = { id: createDemoId('guest'), isGuest: true };
  await dependencies.db.insertInto('users').values(guest).execute();
  // The nightly job deletes a guest who has no token.
  await new SessionService(dependencies).issueToken(dependencies.db, guest.id);

  await seedConversations(dependencies, DEMO_CONVERSATIONS);
  await createModules(dependencies).services.blockService.blockUser({
    blockerId: createDemoId('student'),
    blockedId: createDemoId('family30@example.org'),
  });
}
