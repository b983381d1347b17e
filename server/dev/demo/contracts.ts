import { DateTime } from 'luxon';
import type { Dependencies } from '../../src/dependencies.js';
import type { Property } from '../../src/modules/contracts/properties.schemas.js';
import { createModules } from '../../src/modules/index.js';
import { loadCaller } from '../callers.js';
import { composeAgreement } from './contractDocument.js';
import { uploadDemoPdf } from './files.js';
import { DEMO_TENANCIES, type DemoTenancy, type DemoTerm } from './tenancies.js';
import { DEMO_USERS } from './users.js';

const DATE_FORMAT = 'yyyy-MM-dd';

type Tenant = NonNullable<DemoTenancy['tenant']>;
type SeededTenancy = DemoTenancy & { propertyId: string; account: Tenant & { id: string } };

/** An existing account keeps the property that it has. */
function upsertAccount(
  { db }: Dependencies,
  { externalId, name }: Tenant,
  { id: propertyId, section }: Property,
): Promise<SeededTenancy['account']> {
  return db
    .insertInto('billingAccounts')
    .values({ section, externalId, name, propertyId })
    .onConflict(conflict =>
      conflict.columns(['section', 'externalId']).doUpdateSet(eb => ({
        propertyId: eb.fn.coalesce('billingAccounts.propertyId', 'excluded.propertyId'),
      })),
    )
    .returning(['id', 'externalId', 'name'])
    .executeTakeFirstOrThrow();
}

async function seedContract(
  dependencies: Dependencies,
  { section, property, propertyId, account }: SeededTenancy,
  { startMonthOffset, monthCount, rent }: DemoTerm,
  serialNumber: number,
): Promise<void> {
  const { clock, config } = dependencies;
  const start = DateTime.fromJSDate(clock.now(), { zone: config.TIME_ZONE })
    .startOf('month')
    .plus({ months: startMonthOffset });
  const signingTime = start.minus({ days: 40 }).set({ hour: 11 });
  const number = `${section === 'office' ? 'OL' : 'TA'}-${start.year}-${serialNumber}`;
  const fields = {
    section,
    number,
    startDate: start.toFormat(DATE_FORMAT),
    endDate: start.plus({ months: monthCount }).minus({ days: 1 }).toFormat(DATE_FORMAT),
  };
  const document = composeAgreement(config, {
    ...fields,
    property,
    rent,
    tenantName: account.name,
    signingDate: signingTime.toFormat(DATE_FORMAT),
  });

  const author = await loadCaller(dependencies.db, DEMO_USERS.manager.id);
  const upload = await uploadDemoPdf(dependencies, author.id, document);
  const signingClock = { now: (): Date => signingTime.toJSDate() };
  const { contractService } = createModules({ ...dependencies, clock: signingClock }).services;
  await contractService.createContract(author, {
    ...fields,
    propertyId,
    billingAccountId: account.id,
    clientId: number,
    pdfUrl: upload.id,
  });
}

export async function seedContracts(dependencies: Dependencies): Promise<void> {
  const { propertyService } = createModules(dependencies).services;
  const author = await loadCaller(dependencies.db, DEMO_USERS.manager.id);
  let serialNumber = 110;

  for (const tenancy of DEMO_TENANCIES) {
    const { record: property } = await propertyService.createProperty(author, {
      ...tenancy.property,
      section: tenancy.section,
      clientId: tenancy.property.label,
    });
    if (!tenancy.tenant) {
      continue;
    }
    const account = await upsertAccount(dependencies, tenancy.tenant, property);
    const seededTenancy = { ...tenancy, account, propertyId: property.id };
    for (const term of tenancy.terms) {
      serialNumber += 1;
      await seedContract(dependencies, seededTenancy, term, serialNumber);
    }
  }
}
