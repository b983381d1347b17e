import { sql, type Selectable } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../common/dates.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { DB } from '../../database/schema.generated.js';
import { EVENT_LIMITS } from './events.limits.js';
import type {
  CalendarEvent,
  CreateEventBody,
  EventCursor,
  EventFields,
  EventSection,
} from './events.schemas.js';

type EventRow = Selectable<DB['events']>;

type EventColumns = Pick<EventRow, 'title' | 'description' | 'place' | 'startsAt' | 'endsAt'>;

type EventPageFilter = {
  sections: EventSection[];
  rangeStart: Date;
  /** Exclusive. */
  rangeEnd: Date | undefined;
  cursor: EventCursor | undefined;
  limit: number;
};

function toEvent({
  id,
  section,
  title,
  description,
  place,
  startsAt,
  endsAt,
  version,
}: EventRow): CalendarEvent {
  return {
    id,
    section,
    title,
    description,
    place,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
    version,
  };
}

function toColumns({ title, description, place, start, end }: EventFields): EventColumns {
  return { title, description, place, startsAt: new Date(start), endsAt: new Date(end) };
}

/** Lists the events that overlap the range, by start. Each section is one ordered index scan. */
export async function listEventPage(
  db: Database,
  { sections, rangeStart, rangeEnd, cursor, limit }: EventPageFilter,
): Promise<CalendarEvent[]> {
  // This bound keeps the scan independent of the number of past events.
  const earliestStart = addMilliseconds(rangeStart, -EVENT_LIMITS.eventMaxDays * DAY_MS);
  let sectionQuery = db
    .selectFrom('events')
    .selectAll()
    .where('section', '=', sql<EventSection>`sections.name`)
    .where('startsAt', '>', earliestStart)
    .where('endsAt', '>', rangeStart)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit);
  if (rangeEnd) {
    sectionQuery = sectionQuery.where('startsAt', '<', rangeEnd);
  }
  if (cursor) {
    sectionQuery = sectionQuery.where(
      sql<boolean>`(starts_at, id) > (${new Date(cursor.start)}, ${cursor.id})`,
    );
  }

  const { rows } = await sql<EventRow>`
    select section_events.*
    from unnest(${sections}::event_section[]) as sections (name)
    cross join lateral ${sectionQuery} as section_events
    order by starts_at, id
    limit ${limit}
  `.execute(db);
  return rows.map(toEvent);
}

export async function listEventsById(
  db: Database,
  eventIds: string[],
  sections: EventSection[],
): Promise<CalendarEvent[]> {
  const rows = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', matchAny(eventIds))
    .where('section', '=', matchAny(sections))
    .execute();
  return rows.map(toEvent);
}

/** Returns undefined, and inserts nothing, when the author has used `clientId` in the section. */
export async function insertEvent(
  db: Database,
  authorId: string,
  { section, clientId, ...fields }: CreateEventBody,
): Promise<CalendarEvent | undefined> {
  const row = await db
    .insertInto('events')
    .values({ ...toColumns(fields), authorId, section, clientId })
    .onConflict(conflict => conflict.columns(['authorId', 'section', 'clientId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && toEvent(row);
}

export async function lockEvent(
  transaction: Transaction,
  key: Pick<EventRow, 'id'> | Pick<EventRow, 'authorId' | 'section' | 'clientId'>,
): Promise<CalendarEvent | undefined> {
  const row = await transaction
    .selectFrom('events')
    .selectAll()
    .where(eb => eb.and(key))
    .forUpdate()
    .executeTakeFirst();
  return row && toEvent(row);
}

export async function updateEventRow(
  transaction: Transaction,
  eventId: string,
  fields: EventFields,
): Promise<CalendarEvent> {
  const row = await transaction
    .updateTable('events')
    .set(toColumns(fields))
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toEvent(row);
}

export async function deleteEventRow(db: Database, eventId: string): Promise<void> {
  await db.deleteFrom('events').where('id', '=', eventId).execute();
}
