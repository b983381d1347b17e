import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  getLocalInstant,
  getToday,
  HOUR_MS,
} from '../../src/common/dates.js';
import { insertEvent } from '../../src/modules/events/events.repository.js';
import { createUserFactories } from './users.js';

export function createEventFactories(dependencies) {
  const { createUser } = createUserFactories(dependencies);

  function getEveningTimestamp(dayCount) {
    const date = addDays(getToday(dependencies), dayCount);
    return getLocalInstant(date, '18:00', dependencies.config.TIME_ZONE).toISOString();
  }

  /** By default a public event from 18:00 to 20:00, `dayCount` days from today. */
  async function createEvent({
    dayCount = 3,
    start = getEveningTimestamp(dayCount),
    authorId,
    ...overrides
  } = {}) {
    return insertEvent(dependencies.db, authorId ?? (await createUser()).id, {
      clientId: randomUUID(),
      section: 'all',
      title: 'Open-air concert',
      description: 'Bring a blanket.',
      place: 'Central Square',
      start,
      end: addMilliseconds(new Date(start), 2 * HOUR_MS).toISOString(),
      ...overrides,
    });
  }

  /** Creates "Workshop 1" to "Workshop `count`", `countPerDay` a day from tomorrow. */
  async function createEventSeries({ count, countPerDay, ...overrides }) {
    const author = await createUser();
    const eventIds = [];
    for (let number = 1; number <= count; number += 1) {
      const dayCount = Math.ceil(number / countPerDay);
      const event = await createEvent({
        authorId: author.id,
        title: `Workshop ${number}`,
        dayCount,
        ...overrides,
      });
      eventIds.push(event.id);
    }
    return eventIds;
  }

  return { createEvent, createEventSeries };
}
