import { expect, it } from 'vitest';
import { seedDemoData } from '../../dev/demo/seed.js';
import { db, dependencies, factories } from '../support/testServer.js';

it('does not seed a database that already has a user', async () => {
  const user = await factories.createUser();

  await seedDemoData(dependencies);

  expect(await db.selectFrom('users').select('id').execute()).toEqual([{ id: user.id }]);
});
