import { DateTime } from 'luxon';
import { DAY_MS, getLocalInstant, getToday } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { createDiscountBodySchema } from '../../src/modules/schedules/discounts/discounts.schemas.js';
import { createScheduleBodySchema } from '../../src/modules/schedules/schedules.schemas.js';
import { BillingFixtures } from '../billingFixtures.js';
import { loadCaller } from '../callers.js';
import { FakeClock } from '../fakeClock.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { createDemoId } from './ids.js';
import { defineLine } from './invoiceHistory.js';
import { DEMO_USERS } from './users.js';

const MONTH_COUNT = 10;

/** Classmates of 7C. None is a demo user's child, whose amounts must not change. */
const CLUB_MEMBER_IDS = [2028, 2029, 2031, 2032, 2033, 2035, 2037, 2040].map(number =>
  createDemoId(`S-${number}`),
);
const CLUB_UNPAID_COUNTS = [0, 2];

const DEMO_DISCOUNTS = [
  { accountId: DEMO_ACCOUNTS.leo.id, title: 'Sibling discount', percent: '10' },
  { accountId: createDemoId('S-2023'), title: 'Scholarship', percent: '100' },
  { accountId: createDemoId('S-2010'), title: 'Bursary', amount: '150.00' },
];

function listMonthlyDates(firstDate: DateTime): string[] {
  return Array.from({ length: MONTH_COUNT }, (_, months) =>
    firstDate.plus({ months }).toFormat('yyyy-MM-dd'),
  );
}

/** Two periods have been issued, and the third goes out in about three weeks. */
async function seedClub(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const firstDueDate = DateTime.fromISO(getToday(dependencies)).minus({ days: 23 });
  const clock = new FakeClock();
  clock.setTime(firstDueDate.minus({ months: 1 }).toJSDate());
  const { billingRunService, scheduleService } = createModules({ ...dependencies, clock }).services;
  const fixtures = new BillingFixtures({ ...dependencies, clock });
  const manager = await loadCaller(db, DEMO_USERS.manager.id);
  const body = createScheduleBodySchema.parse({
    clientId: 'club',
    section: 'school',
    title: 'Homework club',
    lines: [defineLine('Homework club', '45.00')],
    billingAccountIds: CLUB_MEMBER_IDS,
    dueDates: listMonthlyDates(firstDueDate),
  });
  const { record: schedule } = await scheduleService.createSchedule(manager, body);

  for (const [index, period] of schedule.periods.slice(0, CLUB_UNPAID_COUNTS.length).entries()) {
    clock.setTime(getLocalInstant(period.issueDate, '00:01', dependencies.config.TIME_ZONE));
    await billingRunService.issueDueInvoices();
    clock.advanceTime(3 * DAY_MS);
    const invoices = await db
      .selectFrom('invoices')
      .select('id')
      .where('batchId', '=', period.id)
      .orderBy('number')
      .execute();
    for (const invoice of invoices.slice(CLUB_UNPAID_COUNTS[index])) {
      await fixtures.recordTransfer(manager.id, invoice.id);
    }
  }
}

/** The next school year's tuition, whose first invoices are at least two months away. */
async function seedTuition(dependencies: Dependencies): Promise<void> {
  const { discountService, scheduleService } = createModules(dependencies).services;
  const manager = await loadCaller(dependencies.db, DEMO_USERS.manager.id);
  const { year } = DateTime.fromISO(getToday(dependencies)).plus({ months: 7 });
  const body = createScheduleBodySchema.parse({
    clientId: 'tuition',
    section: 'school',
    title: `Tuition ${year}/${String(year + 1).slice(2)}`,
    lines: [defineLine('Tuition', '600.00')],
    isSectionWide: true,
    isDiscountable: true,
    dueDates: listMonthlyDates(DateTime.fromISO(`${year}-09-05`)),
  });
  await scheduleService.createSchedule(manager, body);

  for (const { accountId, ...fields } of DEMO_DISCOUNTS) {
    const discount = createDiscountBodySchema.parse({ ...fields, clientId: fields.title });
    await discountService.createDiscount(manager, accountId, discount);
  }
}

export async function seedSchedules(dependencies: Dependencies): Promise<void> {
  await seedClub(dependencies);
  await seedTuition(dependencies);
}
