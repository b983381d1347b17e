import { randomUUID } from 'node:crypto';
import { loadCaller } from '../../dev/callers.js';
import { createScheduleBodySchema } from '../../src/modules/schedules/schedules.schemas.js';
import { createUserFactories } from './users.js';

export function createScheduleFactories(dependencies, services) {
  const { db } = dependencies;
  const { createManager, createUser } = createUserFactories(dependencies);

  /** By default a tuition of 600.00 that is not due for decades. It needs its recipients. */
  async function createSchedule({ section = 'school', price = '600.00', ...overrides }) {
    const manager = await createManager({ section });
    const body = createScheduleBodySchema.parse({
      clientId: randomUUID(),
      section,
      title: 'Tuition',
      lines: [{ title: 'Tuition', qty: 1, price }],
      dueDates: ['2099-02-05', '2099-03-05'],
      isDiscountable: true,
      ...overrides,
    });
    return (await services.scheduleService.createSchedule(await loadCaller(db, manager.id), body))
      .record;
  }

  /** It needs `billingAccountId`, and `percent` or `amount`. */
  async function createDiscount(overrides) {
    const { id: authorId } = await createUser();
    return db
      .insertInto('discounts')
      .values({ title: 'Sibling discount', authorId, clientId: randomUUID(), ...overrides })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  return { createSchedule, createDiscount };
}
