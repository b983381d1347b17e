// Calls to the chats API from outside the app under test, for Jest and Playwright.
import { callApi, callFactory } from './testServer';

/** Returns a parent's empty thread with the school office, and a manager who reads it. */
export async function createOfficeThread() {
  const parent = await callFactory('createParent');
  const manager = await callFactory('createManager');
  const thread = await callFactory('createThread', { userId: parent.id });
  return { parent, manager, thread };
}

export function postMessage(sender, thread, text, picture?) {
  return callFactory('createMessage', { threadId: thread.id, senderId: sender.id, text, picture });
}

/** Oldest first. */
export async function listSentTexts(user, thread) {
  const { body } = await callApi(user, 'GET', `/threads/${thread.id}/messages`);
  return body.items.map(message => message.text).reverse();
}

export async function getUnreadCount(user, thread) {
  const { body } = await callApi(user, 'GET', `/threads/${thread.id}`);
  return body.unreadCount;
}
