import {
  assertManager,
  assertStaff,
  findAccountMembership,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import { getToday } from '../../common/dates.js';
import { ConflictError, NotFoundError, ValidationError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import { mapConstraintViolation } from '../../database/constraintViolation.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserService } from '../users/users.service.js';
import type { ContractNotifier } from './contractNotifier.js';
import { CONTRACT_WRITES_PER_USER } from './contracts.limits.js';
import {
  deletePropertyRow,
  findProperty,
  listPropertyAccountIds,
  listPropertyPage,
  updatePropertyRow,
  upsertProperty,
} from './properties.repository.js';
import {
  propertyCursorSchema,
  type CreatePropertyBody,
  type ListPropertiesQuery,
  type Property,
  type PropertyFields,
} from './properties.schemas.js';

/** Awaits a `statement` that writes `label`, and reports a duplicate at its field. */
function mapLabelViolation<Result>(statement: Promise<Result>, label: string): Promise<Result> {
  return mapConstraintViolation(statement, {
    properties_label_key: new ValidationError({
      label: { code: 'property_label_taken', message: `label "${label}" is in use` },
    }),
  });
}

export class PropertyService {
  private readonly writeLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly notifier: ContractNotifier,
  ) {
    this.writeLimiter = new RateLimiter(dependencies.pool, CONTRACT_WRITES_PER_USER);
  }

  async listProperties(
    user: AuthenticatedUser,
    query: ListPropertiesQuery,
  ): Promise<Page<Property>> {
    assertStaff(user, query.section);
    const properties = await listPropertyPage(this.dependencies.db, {
      ...query,
      cursor: decodeCursor(query.cursor, propertyCursorSchema),
      limit: query.limit + 1,
      today: getToday(this.dependencies),
    });
    return createPage(properties, query.limit, ({ label, id }) => ({ label, id }));
  }

  async getProperty(user: AuthenticatedUser, propertyId: string): Promise<Property> {
    const today = getToday(this.dependencies);
    const property = await findProperty(this.dependencies.db, propertyId, today);
    if (!property || !(await this.canReadProperty(user, property))) {
      throw new NotFoundError('Property', propertyId);
    }
    return property;
  }

  async createProperty(user: AuthenticatedUser, body: CreatePropertyBody): Promise<Property> {
    assertManager(user, body.section);
    await this.writeLimiter.countRequest(user.id);
    const propertyId = await this.dependencies.db.transaction().execute(async transaction => {
      // Concurrent requests that have the same clientId would otherwise conflict on the label.
      await this.userService.lockUser(transaction, user.id);
      const id = await mapLabelViolation(upsertProperty(transaction, user.id, body), body.label);
      await this.notifier.publishChange(transaction, body.section);
      return id;
    });
    return this.getProperty(user, propertyId);
  }

  async updateProperty(
    user: AuthenticatedUser,
    propertyId: string,
    fields: PropertyFields,
  ): Promise<Property> {
    const { section } = await this.authorizeWrite(user, propertyId);
    await this.dependencies.db.transaction().execute(async transaction => {
      await mapLabelViolation(updatePropertyRow(transaction, propertyId, fields), fields.label);
      const accountIds = await listPropertyAccountIds(transaction, propertyId);
      await this.notifier.publishChange(transaction, section, accountIds);
    });
    return this.getProperty(user, propertyId);
  }

  async deleteProperty(user: AuthenticatedUser, propertyId: string): Promise<void> {
    const { section } = await this.authorizeWrite(user, propertyId);
    await this.dependencies.db.transaction().execute(async transaction => {
      await mapConstraintViolation(deletePropertyRow(transaction, propertyId), {
        billing_accounts_property_fkey: new ConflictError(
          'property_has_account',
          `A billing account references property ${propertyId}`,
        ),
        contracts_property_fkey: new ConflictError(
          'property_has_contract',
          `A contract references property ${propertyId}`,
        ),
      });
      await this.notifier.publishChange(transaction, section);
    });
  }

  private async canReadProperty(user: AuthenticatedUser, property: Property): Promise<boolean> {
    if (isStaff(user, property.section)) {
      return true;
    }
    const accountIds = await listPropertyAccountIds(this.dependencies.db, property.id);
    return accountIds.some(accountId => findAccountMembership(user, accountId));
  }

  private async authorizeWrite(user: AuthenticatedUser, propertyId: string): Promise<Property> {
    const property = await this.getProperty(user, propertyId);
    assertManager(user, property.section);
    await this.writeLimiter.countRequest(user.id);
    return property;
  }
}
