import { splitLinks } from './textLinks';

function listUrls(text) {
  return splitLinks(text).flatMap(segment => segment.url ?? []);
}

it.each([
  ['See https://example.org/a?b=1.', 'https://example.org/a?b=1'],
  ['(HTTPS://example.org/Rules)', 'HTTPS://example.org/Rules'],
  ['http://www.example.org', 'http://www.example.org'],
  ['https://example.org/Linden_(tree), or ask', 'https://example.org/Linden_(tree)'],
  ['https://example.org/03023125100', 'https://example.org/03023125100'],
  ['See www.example.org/trip.', 'https://www.example.org/trip'],
  ['Write to ben@www.example.org', 'mailto:ben@www.example.org'],
  ['Write to ben&jo@example.org.', 'mailto:ben%26jo@example.org'],
  ['Write to post@bäckerei.example.', 'mailto:post@b%C3%A4ckerei.example'],
  ['Write to mira.k+fair@example.org.', 'mailto:mira.k+fair@example.org'],
  ['Call +49 30 23125 100.', 'tel:+493023125100'],
  ['+49 (0)30 23125-100 (24 hours)', 'tel:+493023125100'],
  ['Call 030 23125 100 09:00 to 17:00', 'tel:03023125100'],
  ['(212) 555-0120', 'tel:2125550120'],
  ['212-555-0120', 'tel:2125550120'],
  ['In an emergency, call 112.', 'tel:112'],
])('links "%s" to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'quadra://invoices',
  'müller@example.org',
  'Due 08-01-2027 or 2027-01-08',
  'Open 09:00-17:00',
  'Invoice SCH-2027-0142 for 1 250 000.50',
  'IBAN DE89 3704 0044 0532 0130 00',
  'Room 112',
])('finds no link in "%s"', text => {
  expect(listUrls(text)).toEqual([]);
});

it('keeps the text between links', () => {
  expect(splitLinks('Dial 110 or mail a@example.org!').map(segment => segment.text)).toEqual([
    'Dial ',
    '110',
    ' or mail ',
    'a@example.org',
    '!',
  ]);
});
