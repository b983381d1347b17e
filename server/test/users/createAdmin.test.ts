import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { db, dependencies, factories, requestAs } from '../support/testServer.js';

function runCreateAdmin(email) {
  return promisify(execFile)(process.execPath, ['dist/cli/createAdmin.js', email], {
    env: { DATABASE_URL: dependencies.config.DATABASE_URL },
  });
}

it('creates an admin with a lowercase address', async () => {
  await runCreateAdmin('Ada@Example.org');

  const query = db.selectFrom('users').select('roles').where('email', '=', 'ada@example.org');
  expect(await query.execute()).toEqual([{ roles: ['admin'] }]);
});

it('makes an existing user an admin', async () => {
  const user = await factories.createUser();

  await runCreateAdmin(user.email);

  expect((await requestAs(user).get('/me')).body.roles).toEqual(['admin']);
});

it('prints the usage for an invalid address', async () => {
  await expect(runCreateAdmin('ada')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('npm run create-admin -- EMAIL'),
  });
});
