import { randomUUID } from 'node:crypto';
import { factories, requestAs } from './testServer.js';

export function sendMessage(user, threadId, body = {}) {
  return requestAs(user)
    .post(`/threads/${threadId}/messages`)
    .send({ clientId: randomUUID(), text: 'Good morning', ...body });
}

export function markRead(user, threadId, messageId?) {
  return requestAs(user).post(`/threads/${threadId}/read`).send({ messageId });
}

export async function fetchItems(user, path) {
  const { body } = await requestAs(user).get(path).expect(200);
  return body.items;
}

export async function fetchThread(user, threadId) {
  const { body } = await requestAs(user).get(`/threads/${threadId}`).expect(200);
  return body;
}

/** Returns the texts of the first page, oldest first. */
export async function fetchMessageTexts(user, threadId) {
  const messages = await fetchItems(user, `/threads/${threadId}/messages`);
  return messages.map(message => message.text).reverse();
}

/** A parent's thread with the school office, and one of its staff. */
export async function createOfficeThread() {
  const parent = await factories.createParent();
  const staff = await factories.createMember({ role: 'staff', displayName: 'Hanna Berg' });
  const thread = await factories.createThread({ userId: parent.id });
  return { parent, staff, threadId: thread.id };
}
