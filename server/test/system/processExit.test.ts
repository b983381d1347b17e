import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

function runScript(source) {
  return spawnSync(process.execPath, ['--import=tsx', '--input-type=module', '--eval', source], {
    encoding: 'utf8',
    timeout: 30_000,
    killSignal: 'SIGKILL',
  });
}

function runWithUnhandledRejection(errorSource) {
  return runScript(`
    import { pino } from 'pino';
    import { exitOnUnhandledRejection } from './src/common/unhandledRejections.js';
    exitOnUnhandledRejection(pino());
    Promise.reject(${errorSource});
  `);
}

it('logs an unhandled rejection and exits with 1', () => {
  const result = runWithUnhandledRejection(`new TypeError('invoice is undefined')`);

  expect(result).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('invoice is undefined'),
  });
});

it('tolerates the unhandled rejection of a lost connection', () => {
  const result = runWithUnhandledRejection(`new Error('Connection terminated unexpectedly')`);

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('lost its connection'),
  });
});

it('exits with 1 when a shutdown exceeds its timeout', () => {
  const result = runScript(`
    import { stopOnSignal } from './src/common/startup.js';
    setInterval(() => undefined, 1000);
    stopOnSignal(() => new Promise(() => undefined), 100);
    process.kill(process.pid, 'SIGTERM');
  `);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('The shutdown exceeded 100 ms'),
  });
});
