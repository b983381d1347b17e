import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

it('shows a value whose # survives parsing in .env.example', () => {
  const [exampleLine] = /OPERATOR_ADDRESS=.+/.exec(readFileSync('.env.example', 'utf8'));

  expect(parseEnv(exampleLine).OPERATOR_ADDRESS).toBe('Building #4, Campus Square');
});

it('documents a command that creates .env with mode 600', () => {
  const directory = mkdtempSync(join(tmpdir(), 'quadra-environment-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  copyFileSync('.env.example', join(directory, '.env.example'));
  const [command] = /^.+ \.env\.example \.env/m.exec(readFileSync('../docs/operations.md', 'utf8'));

  execFileSync('sh', ['-c', command], { cwd: directory });

  expect(statSync(join(directory, '.env')).mode & 0o777).toBe(0o600);
});
