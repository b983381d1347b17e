import type { BillingSection } from '../../src/common/schemas.js';
import type { Database } from '../../src/database/connection.js';
import { createDemoId } from './ids.js';

export type DemoAccount = {
  id: string;
  section: BillingSection;
  externalId: string;
  name: string;
  classId: string | null;
  allowsPartPayments?: boolean;
};

export const DEMO_CLASSES = {
  '2A': { id: createDemoId('2A'), name: '2A' },
  '5B': { id: createDemoId('5B'), name: '5B' },
  '7C': { id: createDemoId('7C'), name: '7C' },
};

function defineAccount(
  section: BillingSection,
  externalId: string,
  name: string,
  className?: keyof typeof DEMO_CLASSES,
): DemoAccount {
  return {
    id: createDemoId(externalId),
    section,
    externalId,
    name,
    classId: className ? DEMO_CLASSES[className].id : null,
  };
}

export const DEMO_ACCOUNTS = {
  mia: { ...defineAccount('school', 'S-1001', 'Mia Novak', '5B'), allowsPartPayments: true },
  leo: defineAccount('school', 'S-1002', 'Leo Novak', '2A'),
  omar: defineAccount('school', 'S-1003', 'Omar Haddad', '7C'),
  tilda: defineAccount('school', 'S-1004', 'Tilda Ekberg', '2A'),
  yusuf: defineAccount('school', 'S-1005', 'Yusuf Arslan', '7C'),
  noor: defineAccount('school', 'S-1006', 'Noor Rahman', '2A'),
  saskia: defineAccount('school', 'S-1007', 'Saskia Jansen'),
  household: defineAccount('apartment', 'A-0014', 'Marin household'),
  company: defineAccount('office', 'O-0207', 'Brightline Robotics'),
};

export async function seedAccounts(db: Database): Promise<void> {
  await db.insertInto('classes').values(Object.values(DEMO_CLASSES)).execute();
  await db.insertInto('billingAccounts').values(Object.values(DEMO_ACCOUNTS)).execute();
}
