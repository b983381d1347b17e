import { matchesSearch } from './search';

it.each([
  ["Sean O'Leary", 'O’Leary'],
  ['Eva Brandt', 'Brandt Eva'],
  ['Eva-Lotta Brandt', 'eva lotta'],
  ['Beta & Sons', 'beta sons'],
  ['Zoë Novotná', 'zoe novotna'],
  ['Große Allee', 'grosse'],
  ['Free Wi-Fi', 'wifi'],
  ['The night pharmacy', 'pharmacies'],
  ['Pharmacies', 'pharmacy'],
])('finds "%s" by "%s"', (text, search) => {
  expect(matchesSearch([text], search)).toBe(true);
});

it.each([
  ['Eva Brandt', 'eva weber'],
  ['Beech Street 4, flat B', 'flat c'],
])('does not find "%s" by "%s"', (text, search) => {
  expect(matchesSearch([text], search)).toBe(false);
});
