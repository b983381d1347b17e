import { addDays, addMilliseconds, formatDate, getToday, HOUR_MS } from '../../src/common/dates.js';
import type { Database } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules, type Services } from '../../src/modules/index.js';
import { loadCaller } from '../callers.js';
import { FakeClock } from '../fakeClock.js';
import { DEMO_CLASSES } from './accounts.js';
import { listDemoNews } from './newsItems.js';
import { DEMO_USERS } from './users.js';

const CLASS_ANNOUNCEMENT_AGE_HOURS = 27;
const UNREAD_PARENT_COUNT = 5;

/** The demo parent is among those who have not read it. */
async function seedClassAnnouncement(db: Database, services: Services): Promise<void> {
  const { mentor, parent } = DEMO_USERS;
  const classId = DEMO_CLASSES['5B'].id;
  const { record } = await services.newsService.publishItem(await loadCaller(db, mentor.id), {
    clientId: 'forest-day',
    section: 'school',
    kind: 'announcement',
    classIds: [classId],
    title: 'Boots and a packed lunch for forest day',
    body: 'We spend next Thursday in the forest, whatever the weather. Please send your child with boots, a raincoat and a packed lunch.\n\nWe leave at 08:15 and are back by the end of the school day.',
  });
  await services.announcementService.deliverAnnouncements();

  const participants = await db
    .selectFrom('classParticipants')
    .select('userId')
    .where('classId', '=', classId)
    .where('userId', 'not in', [mentor.id, parent.id])
    .orderBy('userId')
    .$narrowType<{ userId: string }>()
    .execute();
  for (const { userId } of participants.slice(UNREAD_PARENT_COUNT - 1)) {
    await services.readershipService.markRead(await loadCaller(db, userId), record.id);
  }
}

export async function seedNews(dependencies: Dependencies): Promise<void> {
  const clock = new FakeClock();
  const { services } = createModules({ ...dependencies, clock });
  const { announcementService, newsService } = services;
  const author = await loadCaller(dependencies.db, DEMO_USERS.manager.id);
  const today = getToday(dependencies);
  const items = listDemoNews(dayCount => formatDate(addDays(today, dayCount)));

  for (const { ageHours, paragraphs, ...item } of items) {
    clock.setTime(addMilliseconds(dependencies.clock.now(), -ageHours * HOUR_MS));
    await newsService.publishItem(author, {
      ...item,
      body: paragraphs.join('\n\n'),
      clientId: item.title,
    });
    await announcementService.deliverAnnouncements();
  }

  clock.setTime(addMilliseconds(dependencies.clock.now(), -CLASS_ANNOUNCEMENT_AGE_HOURS * HOUR_MS));
  await seedClassAnnouncement(dependencies.db, services);
}
