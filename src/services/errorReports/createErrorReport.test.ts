import { createErrorReport } from './createErrorReport';

function createHermesError(message, frameLines) {
  const stack = [`TypeError: ${message}`, ...frameLines.map(line => `    at ${line}`)].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

it('returns the positions of a Hermes stack', () => {
  const error = createHermesError('undefined is not a function', [
    'InvoiceCard (address at index.android.bundle:1:48211)',
    'map (native)',
    '?anon_0_ (address at /var/containers/Quadra.app/main.jsbundle:1:9130)',
  ]);

  expect(createErrorReport(error, 'render').frames).toEqual([
    { functionName: 'InvoiceCard', line: 1, column: 48211 },
    { functionName: 'anonymous', line: 1, column: 9130 },
  ]);
});

it('keeps the first 30 frames', () => {
  const error = createHermesError('Stack overflow', Array(100).fill('render (main.jsbundle:1:2)'));

  expect(createErrorReport(error, 'render').frames).toHaveLength(30);
});

it("keeps a native module's error code", () => {
  const error = Object.assign(new Error('No such file'), { code: 'ENOENT' });

  expect(createErrorReport(error, 'action').errorCode).toBe('ENOENT');
});

it.each([
  ['a message', new Error('Could not open Elena.pdf')],
  [
    'a message that looks like a frame',
    createHermesError('Meet\n    at Elena (today 9:30:00)', []),
  ],
  ['a code', Object.assign(new Error(), { code: 'Elena@example.org' })],
  ['a thrown string', 'Elena'],
  ['a thrown object', { name: 'Elena' }],
])('omits personal data in %s', (_description, error) => {
  expect(JSON.stringify(createErrorReport(error, 'action'))).not.toContain('Elena');
});
