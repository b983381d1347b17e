import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes `files`, by name, to a directory that is deleted after the test. */
export function createTemporaryDirectory(files) {
  const directory = mkdtempSync(join(tmpdir(), 'quadra-openssl-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(directory, name), content);
  }
  return directory;
}

function runOpenssl(command, files = {}) {
  const result = spawnSync('openssl', command.split(' '), {
    cwd: createTemporaryDirectory(files),
    encoding: 'utf8',
  });
  if (result.error) {
    throw result.error;
  }
  return result;
}

/** Returns `{ keyPem, certificatePem }`, valid for a day. It is self-signed without `issuer`. */
export function generateCredentials({
  name = 'Operator',
  keyType = 'ec -pkeyopt ec_paramgen_curve:P-256',
  issuer,
} = {}) {
  const command = `req -x509 -newkey ${keyType} -noenc -keyout - -days 1 -subj /CN=${name}`;
  const { stdout } = issuer
    ? runOpenssl(`${command} -CA certificatePem -CAkey keyPem`, issuer)
    : runOpenssl(command);
  const [keyPem, certificatePem] = stdout.split(/(?=-----BEGIN CERTIFICATE)/);
  return { keyPem, certificatePem };
}

/** Runs the command that docs/operations.md gives. */
export function verifySignature({ pdf, signature, certificatePem }) {
  return runOpenssl(
    'cms -verify -binary -inform DER -in signature -content pdf -CAfile certificatePem -purpose any -out /dev/null',
    { pdf, signature, certificatePem },
  );
}

export function printSignature(signature) {
  return runOpenssl('cms -cmsout -print -inform DER -in signature', { signature }).stdout;
}
