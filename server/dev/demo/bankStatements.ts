import { addDays, getToday } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { formatCamt } from '../bankStatements/camtWriter.js';
import { createFictionalIban } from '../bankStatements/fictionalIbans.js';
import { loadCaller } from '../callers.js';
import { DEMO_USERS } from './users.js';

/** Leaves the school two transfers to check: one with a suggestion, and one without. */
export async function seedBankStatements(dependencies: Dependencies): Promise<void> {
  const { statementUploadService } = createModules(dependencies).services;
  const manager = await loadCaller(dependencies.db, DEMO_USERS.manager.id);
  const getPastDate = (dayCount: number): string => addDays(getToday(dependencies), -dayCount);
  const statement = formatCamt([
    {
      bookedOn: getPastDate(9),
      amount: '810.00',
      payerName: 'Samir Haddad',
      payerIban: createFictionalIban(1),
      text: 'school omar',
    },
    { bookedOn: getPastDate(8), amount: '-86.40', text: 'Craft supplies' },
    {
      bookedOn: getPastDate(7),
      amount: '500.00',
      payerName: 'Brightline Robotics',
      payerIban: createFictionalIban(2),
    },
  ]);
  await statementUploadService.createStatement(manager, { section: 'school' }, () =>
    Promise.resolve({ name: `school-${getPastDate(7)}.xml`, content: Buffer.from(statement) }),
  );
}
