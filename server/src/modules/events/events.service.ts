import type { AuthenticatedUser } from '../../common/access.js';
import { DAY_MS, getLocalDayRange } from '../../common/dates.js';
import { NotFoundError, ValidationError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import { assertEventEditor, listReadableSections } from './events.access.js';
import { EVENT_LIMITS, EVENT_WRITES_PER_USER } from './events.limits.js';
import {
  deleteEventRow,
  listEventPage,
  listEventsById,
  updateEventRow,
  upsertEvent,
} from './events.repository.js';
import {
  eventCursorSchema,
  type CalendarEvent,
  type CreateEventBody,
  type EventFields,
  type ListEventsQuery,
} from './events.schemas.js';

function assertValidDuration({ start, end }: EventFields): void {
  const durationMs = Date.parse(end) - Date.parse(start);
  const limit = EVENT_LIMITS.eventMaxDays;
  if (durationMs <= 0) {
    throw new ValidationError({
      end: { code: 'event_end_not_after_start', message: `Expected a time after ${start}` },
    });
  }
  if (durationMs > limit * DAY_MS) {
    throw new ValidationError({
      end: {
        code: 'event_too_long',
        message: `Expected at most ${limit} days after ${start}`,
        limit,
      },
    });
  }
}

export class EventService {
  private readonly writeLimiter: RateLimiter;

  constructor(private readonly dependencies: Dependencies) {
    this.writeLimiter = new RateLimiter(dependencies.pool, EVENT_WRITES_PER_USER);
  }

  async listEvents(
    user: AuthenticatedUser | null,
    { section, from, to, cursor, limit }: ListEventsQuery,
  ): Promise<Page<CalendarEvent>> {
    const { db, clock, config } = this.dependencies;
    const readableSections = listReadableSections(user);
    if (section && !readableSections.includes(section)) {
      throw new NotFoundError('Section', section);
    }
    const events = await listEventPage(db, {
      sections: section ? [section] : readableSections,
      rangeStart: from ? getLocalDayRange(from, config.TIME_ZONE).start : clock.now(),
      rangeEnd: to ? getLocalDayRange(to, config.TIME_ZONE).end : undefined,
      cursor: decodeCursor(cursor, eventCursorSchema),
      limit: limit + 1,
    });
    return createPage(events, limit, ({ start, id }) => ({ start, id }));
  }

  /** Omits the events that do not exist or that `user` cannot read. */
  findEvents(user: AuthenticatedUser | null, eventIds: string[]): Promise<CalendarEvent[]> {
    return listEventsById(this.dependencies.db, eventIds, listReadableSections(user));
  }

  async getEvent(user: AuthenticatedUser | null, eventId: string): Promise<CalendarEvent> {
    const [event] = await this.findEvents(user, [eventId]);
    if (!event) {
      throw new NotFoundError('Event', eventId);
    }
    return event;
  }

  async createEvent(user: AuthenticatedUser, body: CreateEventBody): Promise<CalendarEvent> {
    assertEventEditor(user, body.section);
    assertValidDuration(body);
    await this.writeLimiter.countRequest(user.id);
    return upsertEvent(this.dependencies.db, user.id, body);
  }

  async updateEvent(
    user: AuthenticatedUser,
    eventId: string,
    fields: EventFields,
  ): Promise<CalendarEvent> {
    const { section } = await this.getEvent(user, eventId);
    assertEventEditor(user, section);
    assertValidDuration(fields);
    await this.writeLimiter.countRequest(user.id);
    const event = await updateEventRow(this.dependencies.db, eventId, fields);
    if (!event) {
      throw new NotFoundError('Event', eventId);
    }
    return event;
  }

  async deleteEvent(user: AuthenticatedUser, eventId: string): Promise<void> {
    const { section } = await this.getEvent(user, eventId);
    assertEventEditor(user, section);
    await this.writeLimiter.countRequest(user.id);
    await deleteEventRow(this.dependencies.db, eventId);
  }
}
