import type { Database } from '../../src/database/connection.js';
import { DEMO_CLASSES, type DemoAccount } from './accounts.js';
import { createDemoId } from './ids.js';
import { defineLine, type DemoInvoice, type InvoiceOutcome } from './invoiceHistory.js';

type Family = {
  account: DemoAccount;
  parent: { id: string; email: string; displayName: string };
  className: string;
  tuition: string;
};

const CLASS_LISTS = [
  {
    schoolClass: DEMO_CLASSES['2A'],
    tuition: '980.00',
    studentNames: [
      'Alma Lindqvist',
      'Bruno Costa',
      'Chloe Martin',
      'Dario Conti',
      'Emil Brandt',
      'Farah Aziz',
      'Greta Holm',
      'Hugo Lefebvre',
      'Iris de Wit',
      'Jonas Keller',
      'Kaito Tanaka',
      'Lina Saleh',
      'Matteo Ricci',
    ],
  },
  {
    schoolClass: DEMO_CLASSES['5B'],
    tuition: '1050.00',
    studentNames: [
      'Anika Sharma',
      'Benedikt Vogel',
      'Clara Dubois',
      'David Horvat',
      'Elif Demir',
      'Felix Neumann',
      'Hana Kovač',
      'Isaac Mensah',
      'Julia Wójcik',
      'Liam O’Connor',
      'Marta Silva',
      'Nikos Pappas',
      'Oskar Nyberg',
      'Priya Nair',
    ],
  },
  {
    schoolClass: DEMO_CLASSES['7C'],
    tuition: '1310.00',
    studentNames: [
      'Adam Novotný',
      'Bianca Moretti',
      'Carlos Ortega',
      'Daria Popescu',
      'Erik Sandberg',
      'Freya Jensen',
      'Gabriel Santos',
      'Helena Braun',
      'Idris Bello',
      'Katya Melnyk',
      'Lucas Meyer',
      'Mei Chen',
      'Zoe Andersen',
    ],
  },
];

const PARENT_FIRST_NAMES = [
  'Anna',
  'Marco',
  'Sara',
  'Peter',
  'Nadia',
  'Thomas',
  'Laura',
  'Samir',
  'Eva',
];

const FAMILIES: Family[] = CLASS_LISTS.flatMap(({ studentNames, ...classList }) =>
  studentNames.map(name => ({ ...classList, name })),
).map(({ name, schoolClass, tuition }, index) => {
  const externalId = `S-${2001 + index}`;
  const lastName = name.slice(name.indexOf(' ') + 1);
  const email = `family${index + 1}@example.org`;
  return {
    account: {
      id: createDemoId(externalId),
      section: 'school',
      externalId,
      name,
      classId: schoolClass.id,
    },
    parent: {
      id: createDemoId(email),
      email,
      displayName: `${PARENT_FIRST_NAMES[index % PARENT_FIRST_NAMES.length]} ${lastName}`,
    },
    className: schoolClass.name,
    tuition,
  };
});

function getTermOutcome(
  { parent }: Family,
  index: number,
): InvoiceOutcome & { dueInDays?: number } {
  const exceptions: Record<number, InvoiceOutcome & { dueInDays?: number }> = {
    2: { transferAmount: '1150.00' },
    3: { dueInDays: -12, isReminded: true },
    9: { declinedFor: parent },
    14: { paidTwiceBy: parent },
    18: { dueInDays: -5, isReminded: true },
    22: { voidReason: 'Covered by a scholarship.' },
    29: { pendingFor: parent },
    33: { dueInDays: -5, isReminded: true },
  };
  if (exceptions[index]) {
    return exceptions[index];
  }
  if (index % 5 === 0) {
    return {};
  }
  return index % 2 === 0 ? { isPaidByTransfer: true } : { paidBy: parent };
}

/** One invoice for each family. Most are paid, and the rest show every other state. */
export const CLASSMATE_INVOICES: DemoInvoice[] = FAMILIES.map((family, index) => {
  const outcome = getTermOutcome(family, index);
  const { className: name } = family;
  const classBatch = { id: createDemoId(`Spring term ${name}`), kind: 'class', name } as const;
  return {
    account: family.account,
    title: 'Spring term',
    dueInDays: 17,
    lines: [
      defineLine('Tuition, spring term', family.tuition),
      defineLine('School lunches', '4.30', 20 + (index % 4) * 5),
    ],
    batch: outcome.dueInDays === undefined ? classBatch : undefined,
    ...outcome,
  };
});

export async function seedClassmates(db: Database): Promise<void> {
  const accounts = FAMILIES.map(family => family.account);
  const parents = FAMILIES.map(family => family.parent);
  const memberships = FAMILIES.map(({ account, parent }) => ({
    userId: parent.id,
    billingAccountId: account.id,
    section: account.section,
    role: 'parent' as const,
    status: 'active' as const,
  }));
  await db.insertInto('billingAccounts').values(accounts).execute();
  await db.insertInto('users').values(parents).execute();
  await db.insertInto('memberships').values(memberships).execute();
}
