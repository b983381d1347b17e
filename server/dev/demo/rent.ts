import { addDays, addMonths, getMonth, getToday } from '../../src/common/dates.js';
import type { Database } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { BillingFixtures } from '../billingFixtures.js';
import { loadCaller } from '../callers.js';
import { FakeClock } from '../fakeClock.js';
import { NEXT_RENT_DUE_IN_DAYS } from './rentInvoices.js';
import { DEMO_USERS } from './users.js';

const DEMO_RENTS = [
  { propertyLabel: '14 Linden Court, third floor', amount: '980.00', raisedAmount: '1010.00' },
  { propertyLabel: '2 Alder Yard, first floor', amount: '760.00' },
  { propertyLabel: 'Technopark A, suite 207', amount: '3200.00', taxRate: '19' },
  { propertyLabel: 'Technopark B, suite 311', amount: '2150.00', taxRate: '19' },
];
const VACATED_RENT = { propertyLabel: '8 Alder Yard, second floor', amount: '870.00' };

const SETUP_DAYS_AGO = 50;

async function getLatestContractId(db: Database, propertyLabel: string): Promise<string> {
  const { id } = await db
    .selectFrom('contracts')
    .innerJoin('properties', 'properties.id', 'contracts.propertyId')
    .select('contracts.id')
    .where('label', '=', propertyLabel)
    .orderBy('endDate', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}

/** These rents continue after the invoices that were issued by hand, so none is issued yet. */
async function seedCurrentRents(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const today = getToday(dependencies);
  const clock = new FakeClock();
  clock.setTime(`${addDays(today, -SETUP_DAYS_AGO)}T10:00:00Z`);
  const { rentService } = createModules({ ...dependencies, clock }).services;
  const manager = await loadCaller(db, DEMO_USERS.manager.id);
  const lastDueDate = addDays(today, NEXT_RENT_DUE_IN_DAYS);
  const firstMonth = addMonths(getMonth(lastDueDate), 1);

  for (const { propertyLabel, raisedAmount, ...rent } of DEMO_RENTS) {
    await rentService.setRent(manager, await getLatestContractId(db, propertyLabel), {
      ...rent,
      dueDay: Number(lastDueDate.slice(-2)),
      firstMonth,
      changes: raisedAmount ? [{ month: addMonths(firstMonth, 5), amount: raisedAmount }] : [],
    });
  }
}

/** A tenant has paid this month's rent, and their contract is ended today. */
async function seedEarlyEnd(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const firstMonth = getMonth(getToday(dependencies));
  const clock = new FakeClock();
  clock.setTime(`${addDays(`${firstMonth}-01`, -13)}T10:00:00Z`);
  const { billingRunService, contractService, rentService } = createModules({
    ...dependencies,
    clock,
  }).services;
  const manager = await loadCaller(db, DEMO_USERS.manager.id);
  const contractId = await getLatestContractId(db, VACATED_RENT.propertyLabel);

  await rentService.setRent(manager, contractId, {
    amount: VACATED_RENT.amount,
    dueDay: 1,
    firstMonth,
    changes: [],
  });
  await billingRunService.issueDueInvoices();
  const { invoiceId } = await db
    .selectFrom('rentInvoices')
    .select('invoiceId')
    .where('contractId', '=', contractId)
    .executeTakeFirstOrThrow();
  await new BillingFixtures({ ...dependencies, clock }).recordTransfer(manager.id, invoiceId);

  clock.setTime(dependencies.clock.now());
  await contractService.endContract(manager, contractId);
}

export async function seedRent(dependencies: Dependencies): Promise<void> {
  await seedCurrentRents(dependencies);
  await seedEarlyEnd(dependencies);
  await createModules(dependencies).services.contractReminderService.sendReminders();
}
