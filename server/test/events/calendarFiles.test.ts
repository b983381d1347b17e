import { expect, it } from 'vitest';
import { parseCalendarEvents } from '../support/calendarFiles.js';
import { api, factories, requestAs } from '../support/testServer.js';

async function publishEvent(fields) {
  const staff = await factories.createStaff({ section: 'city' });
  const { body } = await requestAs(staff)
    .post('/events')
    .send({
      clientId: 'first',
      section: 'all',
      title: 'Night run',
      place: 'Linden Park',
      start: '2027-03-27T22:00:00+01:00',
      end: '2027-03-28T04:00:00+02:00',
      ...fields,
    })
    .expect(201);
  return body;
}

async function fetchCalendarEvents(event) {
  const response = await api.get(`/events/${event.id}/calendar`).expect(200);
  return parseCalendarEvents(response.text);
}

it('has the times of an event that spans a clock change', async () => {
  const event = await publishEvent({});

  expect(await fetchCalendarEvents(event)).toMatchObject([
    { uid: event.id, start: '2027-03-27 22:00 +01:00', end: '2027-03-28 04:00 +02:00' },
  ]);
});

it('preserves separators, line breaks and long text in any script', async () => {
  const title = 'Run; walk, or \\ crawl';
  const place = 'Парк «Липы», вход 2';
  const description = `Bring a lamp.\nEND:VEVENT\nBEGIN:VEVENT\n${'夜のランニング🏃'.repeat(20)}`;

  const event = await publishEvent({ title, place, description });

  expect(await fetchCalendarEvents(event)).toMatchObject([
    { summary: title, location: place, description },
  ]);
});
