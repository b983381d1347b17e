import { addDays, addMilliseconds, formatDate, getToday, HOUR_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { loadCaller } from '../callers.js';
import { FakeClock } from '../fakeClock.js';
import { listDemoNews } from './newsItems.js';
import { DEMO_USERS } from './users.js';

export async function seedNews(dependencies: Dependencies): Promise<void> {
  const clock = new FakeClock();
  const { announcementService, newsService } = createModules({ ...dependencies, clock }).services;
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
}
