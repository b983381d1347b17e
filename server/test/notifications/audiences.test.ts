import { expect, it, onTestFinished, vi } from 'vitest';
import { WakeQueue } from '../../src/modules/notifications/wakeQueue.js';
import { capturePushMessage } from '../support/push.js';
import { db, factories, services } from '../support/testServer.js';

function broadcastChange(audience) {
  return db
    .transaction()
    .execute(transaction =>
      services.pushService.broadcastChange(transaction, { audience, topic: 'rooms' }),
    );
}

function createWakeQueue(isPaused = () => false) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const wokenPolls = [];
  return { wokenPolls, wakeQueue: new WakeQueue(poll => wokenPolls.push(poll), isPaused) };
}

function createPolls(count) {
  return Array.from({ length: count }, (_, index) => index);
}

it.each([
  ['everyone', 'school', 'executor', ['rooms']],
  ['section:office', 'office', 'executor', ['rooms']],
  ['section:office', 'school', 'manager', undefined],
  ['staff:office', 'office', 'manager', ['rooms']],
  ['staff:office', 'office', 'executor', undefined],
  ['managers:office', 'office', 'manager', ['rooms']],
  ['managers:office', 'office', 'staff', undefined],
])('sends a change for %s to a %s %s as %j', async (audience, section, role, expectedTopics) => {
  const user = await factories.createMember({ section, role });

  const message = await capturePushMessage(user, () => broadcastChange(audience));

  expect(message?.topics).toEqual(expectedTopics);
});

it('wakes 100 of many polls in a second', () => {
  const { wakeQueue, wokenPolls } = createWakeQueue();

  wakeQueue.wakePolls(createPolls(1000));
  vi.advanceTimersByTime(1000);

  expect(wokenPolls).toHaveLength(100);
});

it("wakes one user's poll at once while many wait", () => {
  const { wakeQueue, wokenPolls } = createWakeQueue();
  wakeQueue.wakePolls(createPolls(1000));

  wakeQueue.wakePolls([999]);

  expect(wokenPolls).toEqual([999]);
});

it('wakes none of many polls while it is paused', () => {
  const { wakeQueue, wokenPolls } = createWakeQueue(() => true);

  wakeQueue.wakePolls(createPolls(1000));
  vi.advanceTimersByTime(1000);

  expect(wokenPolls).toEqual([]);
});
