import { randomUUID } from 'node:crypto';
import { loadCaller } from '../../dev/callers.js';
import { createUserFactories } from './users.js';

export function createNewsFactories(dependencies, services) {
  const { db, clock } = dependencies;
  const { createUser } = createUserFactories(dependencies);

  /** Inserts the rows only, so that nobody is notified. */
  async function createNewsItems({ items }) {
    const author = await createUser();
    const rows = items.map(overrides => ({
      section: 'school',
      kind: 'news',
      title: 'Science fair entries are open',
      body: 'Teams of up to three can enter.',
      authorId: author.id,
      clientId: randomUUID(),
      publishedAt: clock.now(),
      ...overrides,
    }));
    return db.insertInto('newsItems').values(rows).returningAll().execute();
  }

  async function createNewsItem(overrides = {}) {
    const [item] = await createNewsItems({ items: [overrides] });
    return item;
  }

  /** Creates "Bulletin 1" to "Bulletin {count}", all with the same publication time. */
  async function createNewsSeries({ count, ...overrides }) {
    const items = Array.from({ length: count }, (_, index) => ({
      title: `Bulletin ${index + 1}`,
      ...overrides,
    }));
    await createNewsItems({ items });
  }

  /** Publishes and delivers an announcement to `classIds`. */
  async function createClassAnnouncement({ authorId, classIds, title = 'Forest day' }) {
    const { record } = await services.newsService.publishItem(await loadCaller(db, authorId), {
      clientId: randomUUID(),
      section: 'school',
      kind: 'announcement',
      classIds,
      title,
      body: 'Bring boots.',
    });
    await services.announcementService.deliverAnnouncements();
    return record;
  }

  return { createClassAnnouncement, createNewsItem, createNewsItems, createNewsSeries };
}
