import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Response } from 'express';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { EmailAttachment } from '../adapters/mailer.js';
import type { TimeRange } from './dates.js';
import { describeFileResponse } from './openapi.js';

const MEDIA_TYPE = 'text/calendar';

export type CalendarFile = EmailAttachment;

type CalendarEntry = TimeRange & {
  /** A calendar app replaces an entry that has the same `id` and a lower `revision`. */
  id: string;
  revision: number;
  title: string;
  location: string;
  description?: string | null;
  isCancelled?: boolean;
};

/** Writes RFC 5545 with every time in UTC, so that no reader needs the district's zone rules. */
export function createCalendarFile(
  baseName: string,
  entries: CalendarEntry[],
  now: Date,
): CalendarFile {
  const calendar = new ICalCalendar({
    prodId: { company: 'Quadra', product: 'Quadra', language: 'EN' },
    method: ICalCalendarMethod.PUBLISH,
    events: entries.map(({ revision, title, isCancelled, ...fields }) => ({
      ...fields,
      sequence: revision,
      summary: title,
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      stamp: now,
    })),
  });
  // The library omits the line break that RFC 5545 requires after the last line.
  const content = `${calendar.toString()}\r\n`;
  return { filename: `${baseName}.ics`, contentType: `${MEDIA_TYPE}; charset=utf-8`, content };
}

export function sendCalendarFile(res: Response, { filename, content }: CalendarFile): void {
  res.attachment(filename).send(content);
}

export function describeCalendarResponse(description: string): ResponseConfig {
  return describeFileResponse(description, MEDIA_TYPE);
}
