import { sql, type Selectable } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../common/dates.js';
import type { Database } from '../../database/connection.js';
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
}: EventRow): CalendarEvent {
  return {
    id,
    section,
    title,
    description,
    place,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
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

/** A repeated `clientId` updates its event: the author may have edited the form before the retry. */
export async function upsertEvent(
  db: Database,
  authorId: string,
  { section, clientId, ...fields }: CreateEventBody,
): Promise<CalendarEvent> {
  const columns = toColumns(fields);
  const row = await db
    .insertInto('events')
    .values({ ...columns, authorId, section, clientId })
    .onConflict(conflict =>
      conflict.columns(['authorId', 'section', 'clientId']).doUpdateSet(columns),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toEvent(row);
}

export async function updateEventRow(
  db: Database,
  eventId: string,
  fields: EventFields,
): Promise<CalendarEvent | undefined> {
  const row = await db
    .updateTable('events')
    .set(toColumns(fields))
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirst();
  return row && toEvent(row);
}

export async function deleteEventRow(db: Database, eventId: string): Promise<void> {
  await db.deleteFrom('events').where('id', '=', eventId).execute();
}
