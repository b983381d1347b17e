import type { AuthenticatedUser } from '../../common/access.js';
import { createCalendarFile, type CalendarFile } from '../../common/calendarFiles.js';
import type { Creation } from '../../common/creation.js';
import { applyRetry } from '../../common/creationRetry.js';
import { DAY_MS, getLocalDayRange } from '../../common/dates.js';
import { NotFoundError, ValidationError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { PushService } from '../notifications/push.service.js';
import { assertEventEditor, getAudience, listReadableSections } from './events.access.js';
import { EVENT_LIMITS } from './events.limits.js';
import {
  deleteEventRow,
  insertEvent,
  listEventPage,
  listEventsById,
  lockEvent,
  updateEventRow,
} from './events.repository.js';
import {
  eventCursorSchema,
  type CalendarEvent,
  type CreateEventBody,
  type EventFields,
  type EventSection,
  type ListEventsQuery,
  type UpdateEventBody,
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
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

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

  async exportCalendar(user: AuthenticatedUser | null, eventId: string): Promise<CalendarFile> {
    const event = await this.getEvent(user, eventId);
    const entry = {
      id: event.id,
      revision: event.version - 1,
      title: event.title,
      description: event.description,
      location: event.place,
      start: new Date(event.start),
      end: new Date(event.end),
    };
    return createCalendarFile('event', [entry], this.dependencies.clock.now());
  }

  async createEvent(
    user: AuthenticatedUser,
    body: CreateEventBody,
  ): Promise<Creation<CalendarEvent>> {
    assertEventEditor(user, body.section);
    assertValidDuration(body);
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.broadcastChange(transaction, body.section);
      const event = await insertEvent(transaction, user.id, body);
      return event
        ? { record: event, isReplay: false }
        : this.repeatCreation(transaction, user.id, body);
    });
  }

  async updateEvent(
    user: AuthenticatedUser,
    eventId: string,
    { version, ...fields }: UpdateEventBody,
  ): Promise<CalendarEvent> {
    const { section } = await this.getEvent(user, eventId);
    assertEventEditor(user, section);
    assertValidDuration(fields);
    return this.dependencies.db.transaction().execute(async transaction => {
      const event = await lockEvent(transaction, { id: eventId });
      if (!event) {
        throw new NotFoundError('Event', eventId);
      }
      assertCurrentVersion(event, version);
      await this.broadcastChange(transaction, section);
      return updateEventRow(transaction, eventId, fields);
    });
  }

  async deleteEvent(user: AuthenticatedUser, eventId: string): Promise<void> {
    const { section } = await this.getEvent(user, eventId);
    assertEventEditor(user, section);
    await this.dependencies.db.transaction().execute(async transaction => {
      await deleteEventRow(transaction, eventId);
      await this.broadcastChange(transaction, section);
    });
  }

  private async repeatCreation(
    transaction: Transaction,
    authorId: string,
    { section, clientId, ...fields }: CreateEventBody,
  ): Promise<Creation<CalendarEvent>> {
    const original = await lockEvent(transaction, { authorId, section, clientId });
    if (!original) {
      throw new NotFoundError('Event with clientId', clientId);
    }
    return applyRetry(original, fields, () => updateEventRow(transaction, original.id, fields));
  }

  private broadcastChange(transaction: Transaction, section: EventSection): Promise<void> {
    return this.pushService.broadcastChange(transaction, {
      audience: getAudience(section),
      topic: 'events',
    });
  }
}
