import { describe, expect, it } from 'vitest';
import { factories, requestAs } from '../support/testServer.js';

const SCHOOL = { section: 'school' };
const OFFICE = { section: 'office' };
const APARTMENT = { section: 'apartment' };

/** For each list, its path and query, and a function that creates a record with the given text. */
const LISTS = {
  accounts: ['/billing-accounts', SCHOOL, name => factories.createBillingAccount({ name })],
  classes: ['/classes', {}, name => factories.createClass({ name })],
  members: ['/memberships', SCHOOL, displayName => createMembership({ displayName })],
  invitations: [
    '/invitations',
    SCHOOL,
    name => createForAccount(factories.createInvitation, { name }),
  ],
  invoiceAccounts: [
    '/billing/invoices',
    SCHOOL,
    name => createForAccount(factories.createInvoice, { name }),
  ],
  invoiceTitles: [
    '/billing/invoices',
    OFFICE,
    title => createForAccount(factories.createInvoice, OFFICE, { ...OFFICE, title }),
  ],
  contracts: [
    '/contracts',
    { ...APARTMENT, scope: 'section' },
    accountName => createContract({ accountName }),
  ],
  properties: ['/properties', APARTMENT, label => factories.createProperty({ label })],
  recipients: [
    '/documents/recipients',
    {},
    displayName => factories.createMember({ section: 'expert', displayName }),
  ],
  listings: [
    '/listings',
    {},
    async title => (await factories.createExpertWithListing({ title })).listing,
  ],
  articles: ['/articles', {}, title => factories.createArticle({ title })],
};

async function createMembership(overrides) {
  return { id: (await factories.createParent(overrides)).membershipId };
}

async function createContract(overrides) {
  return (await factories.createTenantWithContract(overrides)).contract;
}

async function createForAccount(createRecord, accountOverrides, overrides = {}) {
  const account = await factories.createBillingAccount(accountOverrides);
  return createRecord({ billingAccountId: account.id, ...overrides });
}

async function searchIds(listName, search) {
  const [path, query] = LISTS[listName];
  const { body } = await requestAs(await factories.createAdmin())
    .get(path)
    .query({ ...query, search, limit: 100 })
    .expect(200);
  return body.items.map(item => item.id);
}

describe.each(Object.keys(LISTS))('the search of %s', listName => {
  const [, , createRecord] = LISTS[listName];

  it.each([
    ['O’Leary', "Seán O'Leary"],
    ['obrien', 'Pat O’Brien'],
    ["d'arcy", 'Kim Darcy'],
    ['Brandt Eva', 'Eva Brandt'],
    ['eva lotta', 'Eva-Lotta Berg'],
    ['Anna-Lena', 'Anna Lena Voss'],
    ['beta sons', 'Beta & Sons'],
    ['gamma & co.', 'Gamma Co'],
    ['linden street 4 flat c', 'Linden Street 4, Flat C'],
    ['ZOE', 'Zoë Roth'],
    ['wifi', 'Free Wi-Fi'],
    ['e bike', 'eBike hire'],
    ['pharmacies', 'Night pharmacy'],
    ['library', 'City libraries'],
    ['buses', 'School bus'],
  ])('returns for "%s" only "%s"', async (search, text) => {
    const { id } = await createRecord(text);

    expect(await searchIds(listName, search)).toEqual([id]);
  });

  it.each([
    ['%', '100% Cotton'],
    ['& -', 'Salt & Pepper - Deli'],
    ["':* | !", 'Ida Holm'],
    ['Ida Lund', 'Ida Kranz'],
  ])('returns nothing for "%s" when there is "%s"', async (search, text) => {
    await createRecord(text);

    expect(await searchIds(listName, search)).toEqual([]);
  });
});

describe('a search inside a word', () => {
  it.each([
    ['strasse', 'Kastanienstraße 9'],
    ['민수', '김민수'],
  ])('returns for "%s" the name "%s"', async (search, label) => {
    const { id } = await factories.createProperty({ label });

    expect(await searchIds('properties', search)).toEqual([id]);
  });

  it('needs three letters', async () => {
    const { id } = await factories.createProperty({ label: 'Maple Way 2, Flat A' });
    await factories.createProperty({ label: 'Maple Way 2, Flat B' });
    await factories.createProperty({ label: 'Maple Way 12, Flat A' });

    expect(await searchIds('properties', 'maple way 2 flat a')).toEqual([id]);
  });

  it.each([
    ['23125101', '+493023125101'],
    ['+49 30 23125-102', '+493023125102'],
  ])('returns for "%s" the member with the number %s', async (search, phone) => {
    const { id } = await createMembership({ phone });

    expect(await searchIds('members', search)).toEqual([id]);
  });
});

describe('a search whose words are in different fields', () => {
  it('returns a student by name and class', async () => {
    const { id: classId } = await factories.createClass({ name: '9Z' });
    const { id } = await factories.createBillingAccount({ name: 'Ines Wolff', classId });
    await factories.createBillingAccount({ name: 'Ines Wolff' });

    expect(await searchIds('accounts', '9z wolff')).toEqual([id]);
  });

  it('returns an invoice by student and title', async () => {
    const { id: billingAccountId } = await factories.createBillingAccount({ name: 'Tom Quist' });
    const { id } = await factories.createInvoice({ billingAccountId, title: 'Museum trip' });
    await factories.createInvoice({ billingAccountId, title: 'Spring term' });
    await factories.createParentWithInvoice({ title: 'Museum trip' });

    expect(await searchIds('invoiceAccounts', 'museum quist')).toEqual([id]);
  });

  it('returns a contract by tenant and address', async () => {
    const { contract, property } = await factories.createTenantWithContract({
      accountName: 'Ulla Falk',
    });
    await createContract({ accountName: 'Ulla Falk' });

    expect(await searchIds('contracts', `falk ${property.label}`)).toEqual([contract.id]);
  });
});

describe('a student ID in the search of invoices', () => {
  it.each([
    ['s7741', 'S-7741', 1],
    ['7742', 'S-7742', 0],
  ])('returns for "%s" and the ID %s %i invoices', async (search, externalId, expectedCount) => {
    await createForAccount(factories.createInvoice, { externalId });

    expect(await searchIds('invoiceAccounts', search)).toHaveLength(expectedCount);
  });
});
