import fc from 'fast-check';

/** JSON that JSON.stringify cannot produce, by the string that stands for it in a body. */
const RAW_JSON = {
  '<deep array>': `${'['.repeat(40_000)}${']'.repeat(40_000)}`,
  '<deep object>': `${'{"a":'.repeat(15_000)}1${'}'.repeat(15_000)}`,
  '<infinity>': '1e999',
  '<prototype key>': '{"__proto__":{"id":1}}',
  '<truncated>': '{"a":',
};

export function serializeBody(body) {
  return JSON.stringify(body)?.replace(/"(<[a-z ]+>)"/g, (text, name) => RAW_JSON[name] ?? text);
}

const unusualCharacter = fc.constantFrom(...'\0\ud800\n\u200b\u2028\u0301%_\\\'":&|!*(İß\ufdfa😀');
const malformedEscape = fc.constantFrom('%', '%00', '%C0%80', '%ED%A0%80');

const wrongType = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, '', ' ', [], {}, [null], ['a', 'b'], [[]]),
  fc.constantFrom(...Object.keys(RAW_JSON)),
);

const extremeText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: unusualCharacter, minLength: 1, maxLength: 3 }),
  fc
    .tuple(unusualCharacter, fc.constantFrom(20, 40, 60, 100, 120, 1000))
    .map(([character, count]) => character.repeat(count)),
);

const extremeNumber = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 1000, 10_000, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53),
  fc.double(),
);

const extremeDecimal = fc.oneof(
  fc.constantFrom('0', '0.00', '-0.00', '-0.01', '9999999999.99', '-9999999999.99', 'NaN', '1e9'),
  fc.integer({ min: 9, max: 20 }).map(digitCount => '9'.repeat(digitCount)),
);

const extremeDate = fc.constantFrom(
  ...['0000-01-01', '0001-01-01', '1970-01-01', '2199-12-31', '9999-12-31'],
  ...['2027-01-09', '2027-01-13', '2027-02-29', '2027-03-28'],
);

const extremeTimestamp = fc
  .tuple(
    extremeDate,
    fc.constantFrom('00:00:00', '23:59:59.9999999', `12:00:00.${'1'.repeat(200)}`),
    fc.constantFrom('Z', '+14:00', '+23:59', '-23:59'),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

const extremeSnapshot = fc
  .array(fc.constantFrom('1', '2', '9', '4294967296', '9'.repeat(18)), {
    minLength: 2,
    maxLength: 4,
  })
  .map(([xmin, xmax, ...activeIds]) => `${xmin}:${xmax}:${activeIds.join(',')}`);

/** Values that keep the format of a valid value, so that many of them pass the route's schema. */
const EXTREME_VALUES_BY_FORMAT = [
  [/^[\da-f-]{36}$/, fc.uuid()],
  [/^\/uploads\//, fc.uuid().map(id => `/uploads/${id}`)],
  [/^\d{4}-\d\d-\d\dT/, extremeTimestamp],
  [/^\d{4}-\d\d-\d\d$/, extremeDate],
  [/^\d{4}-\d\d$/, extremeDate.map(date => date.slice(0, 7))],
  [/^\d\d:\d\d$/, fc.constantFrom('00:00', '23:30', '24:00', '24:30')],
  [/^\d+:\d+:/, extremeSnapshot],
  [/^[\d.]+$/, extremeDecimal],
];

function createTextReplacement(validText) {
  const [, extremeValue = extremeText] =
    EXTREME_VALUES_BY_FORMAT.find(([format]) => format.test(validText)) ?? [];
  const corruptedText = fc
    .oneof(unusualCharacter, malformedEscape)
    .map(insertion => validText.slice(0, 1) + insertion + validText.slice(1));
  return fc.oneof({ arbitrary: extremeValue, weight: 3 }, corruptedText, wrongType);
}

/** Returns an arbitrary of the malformed and extreme values that can replace `validValue`. */
export function createReplacement(validValue) {
  if (typeof validValue === 'string') {
    return createTextReplacement(validValue);
  }
  if (typeof validValue === 'number') {
    return fc.oneof({ arbitrary: extremeNumber, weight: 3 }, wrongType);
  }
  if (Array.isArray(validValue)) {
    const repeatedItems = fc
      .constantFrom(2, 50, 501)
      .map(count => Array(count).fill(validValue[0]));
    return fc.oneof(repeatedItems, wrongType);
  }
  return wrongType;
}

/** Returns an arbitrary of `file` with another name, with inserted text or without its end. */
export function createFileReplacement(file) {
  const content = Buffer.from(file.content);
  const offset = fc.nat(content.length);
  const insertText = ([index, text]) =>
    Buffer.concat([content.subarray(0, index), Buffer.from(text), content.subarray(index)]);
  return fc.oneof(
    fc.oneof(extremeText, malformedEscape).map(name => ({ name, content })),
    fc.tuple(offset, extremeText).map(insertion => ({ ...file, content: insertText(insertion) })),
    offset.map(length => ({ ...file, content: content.subarray(0, length) })),
  );
}
