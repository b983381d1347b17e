import ICAL from 'ical.js';
import { DateTime } from 'luxon';

function formatBerlinTime(time) {
  return DateTime.fromJSDate(time.toJSDate(), { zone: 'Europe/Berlin' }).toFormat(
    'yyyy-MM-dd HH:mm ZZ',
  );
}

/** Reads an iCalendar file with Mozilla's parser, which shares no code with the server's writer. */
export function parseCalendarEvents(content) {
  const calendar = new ICAL.Component(ICAL.parse(content));
  return calendar.getAllSubcomponents('vevent').map(component => {
    const { uid, sequence, summary, description, location, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      description,
      location,
      start: formatBerlinTime(startDate),
      end: formatBerlinTime(endDate),
      status: component.getFirstPropertyValue('status'),
    };
  });
}
