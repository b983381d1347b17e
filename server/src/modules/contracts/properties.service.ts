import {
  assertManager,
  assertStaff,
  findAccountMembership,
  findPayerMembership,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { applyRetry } from '../../common/creationRetry.js';
import { getToday } from '../../common/dates.js';
import { ConflictError, NotFoundError, ValidationError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Database, Transaction } from '../../database/connection.js';
import { mapConstraintViolation } from '../../database/constraintViolation.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserService } from '../users/users.service.js';
import type { ContractNotifier } from './contractNotifier.js';
import {
  deletePropertyRow,
  findProperty,
  insertProperty,
  listPropertyAccountIds,
  listPropertyPage,
  lockProperty,
  updatePropertyRow,
} from './properties.repository.js';
import {
  propertyCursorSchema,
  type CreatePropertyBody,
  type ListPropertiesQuery,
  type Property,
  type PropertyFields,
  type UpdatePropertyBody,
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
  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly notifier: ContractNotifier,
  ) {}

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
    const property = await this.loadProperty(this.dependencies.db, propertyId);
    if (!(await this.canReadProperty(user, property))) {
      throw new NotFoundError('Property', propertyId);
    }
    return property;
  }

  async createProperty(
    user: AuthenticatedUser,
    { section, clientId, ...fields }: CreatePropertyBody,
  ): Promise<Creation<Property>> {
    const key = { authorId: user.id, section, clientId };
    assertManager(user, section);
    return this.dependencies.db.transaction().execute(async transaction => {
      // Serialises concurrent requests that have the same clientId.
      await this.userService.lockUser(transaction, user.id);
      const original = await lockProperty(transaction, key, getToday(this.dependencies));
      if (original) {
        const storedFields = { ...fields, area: Number(fields.area).toFixed(2) };
        return applyRetry(original, storedFields, () =>
          this.applyFields(transaction, original, fields),
        );
      }

      const id = await mapLabelViolation(
        insertProperty(transaction, { ...fields, ...key }),
        fields.label,
      );
      await this.notifier.publishChange(transaction, section);
      return { record: await this.loadProperty(transaction, id), isReplay: false };
    });
  }

  async updateProperty(
    user: AuthenticatedUser,
    id: string,
    { version, ...fields }: UpdatePropertyBody,
  ): Promise<Property> {
    await this.authorizeWrite(user, id);
    return this.dependencies.db.transaction().execute(async transaction => {
      const property = await lockProperty(transaction, { id }, getToday(this.dependencies));
      if (!property) {
        throw new NotFoundError('Property', id);
      }
      assertCurrentVersion(property, version);
      return this.applyFields(transaction, property, fields);
    });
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

  private async loadProperty(db: Database, propertyId: string): Promise<Property> {
    const property = await findProperty(db, propertyId, getToday(this.dependencies));
    if (!property) {
      throw new NotFoundError('Property', propertyId);
    }
    return property;
  }

  /** The property must be locked. */
  private async applyFields(
    transaction: Transaction,
    { id, section }: Property,
    fields: PropertyFields,
  ): Promise<Property> {
    await mapLabelViolation(updatePropertyRow(transaction, id, fields), fields.label);
    const accountIds = await listPropertyAccountIds(transaction, id);
    await this.notifier.notifyPropertyUpdated(transaction, section, accountIds);
    return this.loadProperty(transaction, id);
  }

  private async canReadProperty(user: AuthenticatedUser, property: Property): Promise<boolean> {
    if (isStaff(user, property.section)) {
      return true;
    }
    const accountIds = await listPropertyAccountIds(this.dependencies.db, property.id);
    return accountIds.some(
      accountId => findAccountMembership(user, accountId) ?? findPayerMembership(user, accountId),
    );
  }

  private async authorizeWrite(user: AuthenticatedUser, propertyId: string): Promise<Property> {
    const property = await this.getProperty(user, propertyId);
    assertManager(user, property.section);
    return property;
  }
}
