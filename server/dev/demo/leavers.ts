import { addDays, getToday } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { BillingFixtures } from '../billingFixtures.js';
import { loadCaller } from '../callers.js';
import { DEMO_ACCOUNTS, DEMO_CLASSES } from './accounts.js';
import { createDemoId } from './ids.js';
import { defineLine } from './invoiceHistory.js';
import { DEMO_USERS } from './users.js';

const LEAVING_STUDENT_ID = createDemoId('S-2028');

/** One student has left with an open invoice, and another has a last day ahead. */
export async function seedLeavers(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const { leaverService } = createModules(dependencies).services;
  const manager = await loadCaller(db, DEMO_USERS.manager.id);
  const today = getToday(dependencies);
  const billingAccountId = DEMO_ACCOUNTS.saskia.id;

  // Saskia gets her class only now, so that the other demo files do not bill her with it.
  await db
    .updateTable('billingAccounts')
    .set({ classId: DEMO_CLASSES['7C'].id })
    .where('id', '=', billingAccountId)
    .execute();
  await new BillingFixtures(dependencies).issueInvoice(
    'school',
    {
      billingAccountId,
      title: 'Last school lunches',
      lines: [defineLine('School lunches', '4.30', 14)],
      dueDate: addDays(today, 10),
    },
    { issuerId: manager.id },
  );
  await leaverService.archiveAccount(manager, billingAccountId, addDays(today, -3));
  await leaverService.archiveAccount(manager, LEAVING_STUDENT_ID, addDays(today, 80));
}
