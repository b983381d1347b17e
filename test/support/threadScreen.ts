import { screen } from '@testing-library/react-native';
import { setOnline } from './device';
import { waitUntilPushRegistered } from './push';
import { waitUntilCached } from './queryCache';
import { fillField, pressButton, renderApp } from './renderApp';
import { callFactory } from './testServer';
import { createOfficeThread, postMessage } from './threads';

/** Opens a parent's thread, in which the parent has read the manager's "Welcome back". */
export async function renderThread(proxy) {
  const records = await createOfficeThread();
  const { parent, manager, thread } = records;
  await postMessage(manager, thread, 'Welcome back');
  await callFactory('markThreadRead', { threadId: thread.id, userId: parent.id });
  const options = { initialUrl: `quadra://threads/${thread.id}`, apiBaseUrl: proxy.url };
  const platform = await renderApp({ user: parent, ...options });
  await screen.findByText('Welcome back');
  await waitUntilPushRegistered(platform);
  return { ...records, platform, options, sendRoute: `POST /threads/${thread.id}/messages` };
}

export async function renderOfflineThread(proxy) {
  const context = await renderThread(proxy);
  await waitUntilCached(context.parent, '"latestMessages"');
  await waitUntilCached(context.parent, '"canSend"');
  await setOnline(context.platform, proxy, false);
  return context;
}

export function findMessage(label) {
  return screen.findByRole('button', { name: label });
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
  await screen.findByText(text);
}
