import { randomUUID } from 'node:crypto';
import { createDemoId } from '../../dev/demo/ids.js';
import type { AuthenticatedUser } from '../../src/common/access.js';
import { fromCents } from '../../src/common/money.js';
import type { Database } from '../../src/database/connection.js';
import type { Services } from '../../src/modules/index.js';
import { createDiscountBodySchema } from '../../src/modules/schedules/discounts/discounts.schemas.js';
import { createScheduleBodySchema } from '../../src/modules/schedules/schedules.schemas.js';
import {
  BURSARY_END_DATE,
  EVENT_DATES,
  PRIMARY_MONTHLY_CENTS,
  RENT_RAISE,
  SECONDARY_YEARLY_CENTS,
  TUITION_MONTHS,
  type District,
  type Student,
  type Tenancy,
} from './district.js';

const PRIMARY_CLASS = { id: randomUUID(), name: 'Primary' };
const SECONDARY_CLASS = { id: randomUUID(), name: 'Secondary' };

function formatCents(cents: number): string {
  return fromCents(BigInt(cents));
}

/** Enters a district's facts as its manager would. */
export class DistrictFixtures {
  constructor(
    private readonly db: Database,
    private readonly services: Services,
    private readonly admin: AuthenticatedUser,
  ) {}

  /** Sets the year up, and returns what the manager does later, by date. */
  async setUpYear(district: District): Promise<Record<string, () => Promise<unknown>>> {
    const { contractService, leaverService, scheduleService } = this.services;
    await this.db.insertInto('classes').values([PRIMARY_CLASS, SECONDARY_CLASS]).execute();
    for (const student of district.students) {
      await this.addStudent(student);
    }
    for (const tenancy of district.tenancies) {
      await this.addTenancy(tenancy);
    }
    const primaryId = await this.addSchedule(PRIMARY_CLASS.id, PRIMARY_MONTHLY_CENTS, {
      isTotalDivided: false,
    });
    await this.addSchedule(SECONDARY_CLASS.id, SECONDARY_YEARLY_CENTS, { isTotalDivided: true });

    return {
      [EVENT_DATES.rentRaise]: () => this.raiseRent(district.raisedTenancy),
      [EVENT_DATES.joining]: () => this.addStudent(district.joiner),
      [EVENT_DATES.pause]: () => scheduleService.setStatus(this.admin, primaryId, 'paused'),
      [EVENT_DATES.resumption]: () => scheduleService.setStatus(this.admin, primaryId, 'active'),
      [EVENT_DATES.termination]: () =>
        contractService.endContract(this.admin, district.terminatedTenancy.id),
      [EVENT_DATES.leaving]: () =>
        leaverService.archiveAccount(this.admin, district.leaver.id, EVENT_DATES.leaving),
    };
  }

  private async addStudent(student: Student): Promise<void> {
    const { id, isSecondary, familyNumber, discountPercent, bursaryCents } = student;
    const email = `family${familyNumber}@example.org`;
    const parent = { id: createDemoId(email), email, displayName: `Parent ${familyNumber}` };
    const classId = isSecondary ? SECONDARY_CLASS.id : PRIMARY_CLASS.id;
    await this.db
      .insertInto('billingAccounts')
      .values({ id, section: 'school', externalId: id, name: id, classId })
      .execute();
    await this.db
      .insertInto('users')
      .values(parent)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await this.db
      .insertInto('memberships')
      .values({
        userId: parent.id,
        billingAccountId: id,
        section: 'school',
        role: 'parent',
        status: 'active',
      })
      .execute();

    if (bursaryCents > 0) {
      await this.addDiscount(id, { amount: formatCents(bursaryCents), endDate: BURSARY_END_DATE });
    }
    if (discountPercent > 0) {
      await this.addDiscount(id, { percent: String(discountPercent) });
    }
  }

  private async addDiscount(accountId: string, fields: object): Promise<void> {
    const body = createDiscountBodySchema.parse({
      clientId: randomUUID(),
      title: 'Discount',
      ...fields,
    });
    await this.services.discountService.createDiscount(this.admin, accountId, body);
  }

  /** Returns the schedule's id. */
  private async addSchedule(
    classId: string,
    cents: number,
    options: { isTotalDivided: boolean },
  ): Promise<string> {
    const body = createScheduleBodySchema.parse({
      clientId: classId,
      section: 'school',
      title: 'Tuition',
      lines: [{ title: 'Tuition', qty: 1, price: formatCents(cents) }],
      classIds: [classId],
      dueDates: TUITION_MONTHS.map(month => `${month}-05`),
      isDiscountable: true,
      ...options,
    });
    const { record } = await this.services.scheduleService.createSchedule(this.admin, body);
    return record.id;
  }

  private async addTenancy({
    id,
    section,
    startDate,
    endDate,
    dueDay,
    rentCents,
  }: Tenancy): Promise<void> {
    const authorId = this.admin.id;
    await this.db
      .insertInto('billingAccounts')
      .values({ id, section, externalId: id, name: id })
      .execute();
    await this.db
      .insertInto('files')
      .values({
        id,
        kind: 'pdf',
        status: 'attached',
        name: 'Lease.pdf',
        byteCount: 1,
        uploadedBy: authorId,
        createdAt: startDate,
      })
      .execute();
    await this.db
      .insertInto('contracts')
      .values({
        id,
        section,
        billingAccountId: id,
        number: id,
        startDate,
        endDate,
        fileId: id,
        authorId,
        clientId: id,
      })
      .execute();
    await this.services.rentService.setRent(this.admin, id, {
      amount: formatCents(rentCents),
      dueDay,
      changes: [],
    });
  }

  private async raiseRent({ id, dueDay, rentCents }: Tenancy): Promise<void> {
    await this.services.rentService.setRent(this.admin, id, {
      amount: formatCents(rentCents),
      dueDay,
      changes: [{ month: RENT_RAISE.month, amount: formatCents(rentCents + RENT_RAISE.cents) }],
    });
  }
}
