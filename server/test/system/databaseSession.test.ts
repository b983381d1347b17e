import { expect, it } from 'vitest';
import { pool } from '../support/testServer.js';

it('turns off JIT compilation on the connections of the pool', async () => {
  const { rows } = await pool.query(`select setting, source from pg_settings where name = 'jit'`);

  expect(rows).toEqual([{ setting: 'off', source: 'session' }]);
});
