import { randomUUID } from 'node:crypto';
import { requestAs } from './testServer.js';

export const NEWS_TEXT = { title: 'Gym entrance only', body: 'School Lane is closed this week.' };

export function publishNewsItem(user, overrides = {}) {
  return requestAs(user)
    .post('/news')
    .send({ clientId: randomUUID(), section: 'school', kind: 'news', ...NEWS_TEXT, ...overrides });
}
