import { getFirstName, getInitials, replaceControlCharacters } from './text';

it.each([
  ['Anna Schmidt', 'Anna'],
  ['Anna', 'Anna'],
  ['Anna S.', 'Anna S.'],
  ['Dr. Anna Schmidt', 'Anna'],
  ['Prof. Dr. med. Anna Schmidt', 'Anna'],
  ['Dipl.-Ing. Jonas Berg', 'Jonas'],
  ['Mrs Priya Nair', 'Priya'],
  ['Drew Miller', 'Drew'],
  ['Schmidt, Anna', 'Anna'],
  ['Anna Schmidt, PhD', 'Anna'],
  ['Dr. Schmidt', 'Dr. Schmidt'],
  ['A. Schmidt', 'A. Schmidt'],
  ['Dr.', 'Dr.'],
  ['', ''],
])('returns the first name of "%s" as "%s"', (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});

it.each([
  ['Dr. Anna Schmidt', 'AS'],
  ['A. Schmidt', 'AS'],
  ['Dr.', 'D'],
])('returns the initials of "%s" as %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});

it.each([
  ['Anna\tSchmidt\r\n', false, 'Anna Schmidt '],
  ['Line\vbreak\n\tindent', true, 'Line break\n\tindent'],
])(
  'replaces the control characters of %j with isMultiline %s',
  (text, isMultiline, expectedText) => {
    expect(replaceControlCharacters(text, isMultiline)).toBe(expectedText);
  },
);
