import { expect, it } from 'vitest';
import { startServer } from '../../src/server.js';
import { dependencies, factories } from '../support/testServer.js';

it('rejects to start with another currency than that of the invoices', async () => {
  await factories.createParentWithInvoice();
  const config = { ...dependencies.config, PORT: 0, CURRENCY: 'USD' };

  await expect(startServer({ ...dependencies, config })).rejects.toThrow(
    'CURRENCY is USD, but the existing invoices are in EUR',
  );
});
