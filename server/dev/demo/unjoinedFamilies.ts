import { addDays, addMilliseconds, DAY_MS, getToday } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { BillingFixtures } from '../billingFixtures.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { defineLine } from './invoiceHistory.js';
import { MISTYPED_EMAIL } from './memberships.js';
import { DEMO_USERS } from './users.js';

const { noor, yusuf } = DEMO_ACCOUNTS;

/** Invoices two students whose parents have not joined, and rejects one parent's address. */
export async function seedUnjoinedFamilies(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const fixtures = new BillingFixtures(dependencies);
  const draft = {
    title: 'Enrolment fee',
    dueDate: addDays(getToday(dependencies), 21),
    lines: [defineLine('Enrolment and books', '150.00')],
  };
  for (const { id: billingAccountId } of [noor, yusuf]) {
    await fixtures.issueInvoice(
      'school',
      { ...draft, billingAccountId },
      { issuerId: DEMO_USERS.manager.id },
    );
  }

  const rejectedAt = addMilliseconds(clock.now(), -3 * DAY_MS);
  await db.insertInto('rejectedAddresses').values({ email: MISTYPED_EMAIL, rejectedAt }).execute();
}
