import { isManager, type AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { ConflictError, NotFoundError, ValidationError } from '../../../common/errors.js';
import type { Section } from '../../../common/schemas.js';
import { assertCurrentVersion } from '../../../common/versions.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { getManagedAccount } from '../../billing/accounts/accounts.access.js';
import type { PushService } from '../../notifications/push.service.js';
import { SCHEDULE_LIMITS } from '../schedules.limits.js';
import {
  deleteDiscountRow,
  findDiscount,
  getDiscountByClientId,
  insertDiscount,
  listAccountDiscounts,
  lockDiscount,
  updateDiscountRow,
} from './discounts.repository.js';
import type {
  CreateDiscountBody,
  Discount,
  DiscountFields,
  UpdateDiscountBody,
} from './discounts.schemas.js';

function assertValidFields({ percent, amount, startDate, endDate }: DiscountFields): void {
  if ((percent === null) === (amount === null)) {
    const error = {
      code: percent === null ? 'required' : 'invalid',
      message: 'Expected either percent or amount',
    };
    throw new ValidationError({ percent: error, amount: error });
  }
  if (startDate && endDate && endDate < startDate) {
    throw new ValidationError({
      endDate: { code: 'discount_end_before_start', message: `Expected ${startDate} or later` },
    });
  }
}

async function assertWithinLimit(db: Database, billingAccountId: string): Promise<void> {
  const limit = SCHEDULE_LIMITS.discountMaxCount;
  if ((await listAccountDiscounts(db, billingAccountId)).length > limit) {
    throw new ConflictError(
      'too_many_discounts',
      `Billing account ${billingAccountId} has ${limit} discounts`,
      { params: { limit } },
    );
  }
}

/** Only a section's managers see its discounts. */
async function getManagedDiscount(
  db: Database,
  user: AuthenticatedUser,
  discountId: string,
): Promise<Discount> {
  const discount = await findDiscount(db, discountId);
  if (!discount || !isManager(user, discount.section)) {
    throw new NotFoundError('Discount', discountId);
  }
  return discount;
}

export class DiscountService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  async listDiscounts(user: AuthenticatedUser, billingAccountId: string): Promise<Discount[]> {
    const { db } = this.dependencies;
    await getManagedAccount(db, user, billingAccountId);
    return listAccountDiscounts(db, billingAccountId);
  }

  getDiscount(user: AuthenticatedUser, discountId: string): Promise<Discount> {
    return getManagedDiscount(this.dependencies.db, user, discountId);
  }

  createDiscount(
    user: AuthenticatedUser,
    billingAccountId: string,
    { clientId, ...fields }: CreateDiscountBody,
  ): Promise<Creation<Discount>> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const { section } = await getManagedAccount(transaction, user, billingAccountId);
      assertValidFields(fields);
      const key = { billingAccountId, authorId: user.id, clientId };
      const isInserted = await insertDiscount(transaction, { ...fields, ...key });
      if (isInserted) {
        await assertWithinLimit(transaction, billingAccountId);
        await this.publishChange(transaction, section);
      }
      return { record: await getDiscountByClientId(transaction, key), isReplay: !isInserted };
    });
  }

  updateDiscount(
    user: AuthenticatedUser,
    discountId: string,
    { version, ...fields }: UpdateDiscountBody,
  ): Promise<Discount> {
    return this.dependencies.db.transaction().execute(async transaction => {
      await lockDiscount(transaction, discountId);
      const discount = await getManagedDiscount(transaction, user, discountId);
      assertCurrentVersion(discount, version);
      assertValidFields(fields);
      await updateDiscountRow(transaction, discountId, fields);
      await this.publishChange(transaction, discount.section);
      return getManagedDiscount(transaction, user, discountId);
    });
  }

  deleteDiscount(user: AuthenticatedUser, discountId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const { section } = await getManagedDiscount(transaction, user, discountId);
      await deleteDiscountRow(transaction, discountId);
      await this.publishChange(transaction, section);
    });
  }

  private publishChange(transaction: Transaction, section: Section): Promise<void> {
    return this.pushService.broadcastChange(transaction, {
      audience: `managers:${section}`,
      topic: 'billing-accounts',
    });
  }
}
