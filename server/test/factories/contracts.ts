import { randomUUID } from 'node:crypto';
import { uploadDemoPdf } from '../../dev/demo/files.js';
import { addDays, getToday } from '../../src/common/dates.js';
import { FileService } from '../../src/modules/files/files.service.js';
import { createUserFactories } from './users.js';

export function createContractFactories(dependencies) {
  const { db } = dependencies;
  const { createTenant, createUser } = createUserFactories(dependencies);

  async function createProperty(overrides = {}) {
    return db
      .insertInto('properties')
      .values({
        section: 'apartment',
        label: `Linden Court ${randomUUID().slice(0, 8)}`,
        area: '68.50',
        rooms: 3,
        description: 'A corner apartment with a balcony.',
        authorId: (await createUser()).id,
        clientId: randomUUID(),
        ...overrides,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** By default an active apartment contract with no property. It needs `billingAccountId`. */
  async function createContract(overrides) {
    const { id: userId } = await createUser();
    const document = {
      title: 'Tenancy agreement',
      paragraphs: ['The landlord lets the property.'],
    };
    const { id: fileId } = await uploadDemoPdf(dependencies, userId, document);
    const columns = {
      section: 'apartment',
      number: `A-${randomUUID().slice(0, 8)}`,
      startDate: addDays(getToday(dependencies), -100),
      endDate: addDays(getToday(dependencies), 264),
      authorId: userId,
      clientId: randomUUID(),
      fileId,
      ...overrides,
    };
    return db.transaction().execute(async transaction => {
      const attachment = { userId, fileIds: [fileId], kind: 'pdf' };
      await new FileService(dependencies).attachFiles(transaction, attachment);
      return transaction
        .insertInto('contracts')
        .values(columns)
        .returningAll()
        .executeTakeFirstOrThrow();
    });
  }

  async function createTenantWithContract({
    section = 'apartment',
    accountName,
    ...overrides
  } = {}) {
    const tenant = await createTenant({ section, accountName });
    const property = await createProperty({ section });
    const contract = await createContract({
      section,
      billingAccountId: tenant.billingAccountId,
      propertyId: property.id,
      ...overrides,
    });
    return { tenant, property, contract };
  }

  return { createProperty, createContract, createTenantWithContract };
}
