import { describe, expect, it } from 'vitest';
import { createDraft, listColumnQuestions, listErrors } from '../support/imports.js';
import { factories } from '../support/testServer.js';

const admin = await factories.createUser({ roles: ['admin'] });
await factories.createBillingAccount({ externalId: 'S-1' });
await factories.createBillingAccount({ externalId: '200' });
await factories.createBillingAccount({ externalId: 'S-2', name: 'Leo Novak' });

describe('a list of students', () => {
  function previewStudent(header, row) {
    return createDraft(admin, [header, row], { kind: 'accounts' });
  }

  it.each([
    ['Student name,First name,Last name', 'Jan Vogel,Rita,Vogel'],
    ['Name,Student first name,Student last name', 'Rita Vogel,Jan,Vogel'],
    ['Name,Forename,Surname', '"Vogel, Jan",Jan,Vogel'],
    ['Full name,Last name', 'Jan Vogel,Vogel'],
    ['Student name,Parent name,Household name', 'Jan Vogel,Rita Vogel,The Vogels'],
    ['First name,Last name,Contact name', 'Jan,Vogel,Rita Vogel'],
    ['Name,Status', 'Jan Vogel,Active'],
  ])("reads the student's name from %s", async (header, row) => {
    const { report } = await previewStudent(`Student ID,${header}`, `L-1,${row}`);

    expect(report.records).toMatchObject([{ accountName: 'Jan Vogel' }]);
  });

  it('invites the parents and not the pupil whose address is beside theirs', async () => {
    const { report } = await previewStudent(
      'Admission number,Name,Email,Father email,Mother email',
      'L-1,Jan Vogel,jan@example.org,uwe@example.org,rita@example.org',
    );

    expect(report).toMatchObject({
      invitationCount: 2,
      records: [{ details: ['L-1', 'uwe@example.org', 'rita@example.org'] }],
    });
  });

  it.each([
    ['ID,Name,Email', 'L-1,Jan,jan@example.org', ['unread_email C']],
    ['ID,Name,Parent email,Emergency', 'L-1,Jan,a@example.org,b@example.org', ['unread_email D']],
    ['ID,Name,status,role', 'L-1,Jan,tobedeleted,guardian', ['row_filter C', 'row_filter D']],
    ['ID,Name,Leaving date', 'L-1,Jan,2026-07-31', ['row_filter C']],
    ['ID,Name,Category', 'L-1,Jan,Alumni', ['row_filter C']],
    ['Student ID,Student number,Name', 'L-1,77,Jan', ['competing_columns externalId A B']],
    ['ID,Name,Class,Homeroom', 'L-1,Jan,Maths,5B', ['competing_columns className C D']],
    ['ID,Name,First name,Last name', 'L-1,Jan Vogel,Rita,Vogel', ['weak_match name B']],
    ['ID,Known as,Surname', 'L-1,Jan,Vogel', ['weak_match lastName C']],
    ['ID,Name,Vorname', 'L-1,Vogel,Jan', ['weak_match firstName C']],
    ['ID,Learner,Name', 'L-1,Jan Vogel,Rita Vogel', ['weak_match name C']],
    ['ID,Name,Contact type', 'L-1,Jan,emergency', ['row_filter C']],
    ['Name,Class', 'Jan Vogel,5B', ['missing_column externalId']],
  ])('asks about %s', async (header, row, expected) => {
    expect(listColumnQuestions(await previewStudent(header, row))).toEqual(expected);
  });

  it.each([
    ["one student's contacts", ['row_filter D'], 'L-1,Jan'],
    ['two students', [], 'L-2,Ida'],
  ])('for a flag that differs between %s, asks %j', async (_name, expected, secondStudent) => {
    const lines = [
      'ID,Name,Parent email,Approved',
      'L-1,Jan,rita@example.org,yes',
      `${secondStudent},uwe@example.org,no`,
    ];

    const draft = await createDraft(admin, lines, { kind: 'accounts' });

    expect(listColumnQuestions(draft)).toEqual(expected);
  });

  it.each(['Custody', 'Parental responsibility', 'Do not contact', 'Sorgerecht'])(
    'asks about "%s" on the only row of a student',
    async header => {
      const lines = [`ID,Name,Parent email,${header}`, 'L-1,Jan,rita@example.org,no'];

      const draft = await createDraft(admin, lines, { kind: 'accounts' });

      expect(listColumnQuestions(draft)).toEqual(['row_filter D']);
    },
  );
});

it('reads "Email" in a list of households without a question', async () => {
  const lines = ['ID,Name,Email', 'H-1,The Vogels,rita@example.org'];

  const { report } = await createDraft(admin, lines, { section: 'apartment', kind: 'accounts' });

  expect(report.invitationCount).toBe(1);
});

describe('a list of invoices', () => {
  function previewInvoice(header, ...rows) {
    return createDraft(admin, [
      `Student ID,Title,Due date,${header}`,
      ...rows.map(row => `S-1,Fees,2027-06-24,${row}`),
    ]);
  }

  it.each([
    ['Student,Class,Amount', 'Mia Novak,5B,500'],
    ['Invoice no.,Invoice date,Total', '1042,01.06.2027,500'],
    ['Term,Amount (€)', 'Term 3,500'],
    ['Amount,Tax,Discount', '500,0.00,0'],
    ['Amount,Status,Notes', '500,Unpaid,Second reminder'],
  ])('reads 500.00 from %s', async (header, row) => {
    expect((await previewInvoice(header, row)).report.totalAmount).toBe('500.00');
  });

  it.each([
    ['Price,Fee', '500,20', ['competing_columns price D E']],
    ['Amount,Discount', '500,10', ['weak_match discount E']],
    ['Discount,Amount due', '100,400', ['unread_amount D']],
    ['Amount,VAT', '500,19%', ['unread_amount E']],
    ['Amount,Already paid', '500,200', ['unread_amount E']],
    ['Amount,Received to date', '500,120', ['unread_amount E']],
    ['Amount,Tax code', '500,20%', ['unread_amount E']],
    ['Amount,Tax amount', '500,95', ['weak_match charges E']],
    ['Amount,Notes', '500,50% off for siblings', ['unread_amount E']],
    ['Amount,Debit/Credit', '500,C', ['row_filter E']],
    ['Amount ($)', '500', ['missing_column price', 'unread_amount D']],
    ['Amount,Months', '500,3', ['unread_amount E']],
    ['Amount,Scholarship', '500,yes', ['unread_amount E']],
    ['Amount,Ccy', '500,CHF', ['unread_amount E']],
    ['Amount,Status', '500,Paid', ['row_filter E']],
    ['Amount,Type', '500,Credit note', ['row_filter E']],
    ['Amount (USD)', '500', ['missing_column price', 'unread_amount D']],
  ])('asks about %s', async (header, row, expected) => {
    expect(listColumnQuestions(await previewInvoice(header, row))).toEqual(expected);
  });

  it.each([
    ['Leo Novak', ['D2 name_mismatch']],
    ['"NOVAK, Mia"', []],
    ['Mimi Novak', []],
  ])("returns for the name %s beside Mia Novak's ID the errors %j", async (name, expected) => {
    const draft = await previewInvoice('Student name,Amount', `${name},500`);

    expect(listErrors(draft)).toEqual(expected);
  });

  it('asks whether a total that each row of an invoice repeats is an amount per row', async () => {
    const draft = await previewInvoice('Item,Total', 'Tuition,360', 'Books,360');

    expect(listColumnQuestions(draft)).toEqual(['repeated_total amount E']);
  });

  it("asks for the ID's column when a ledger code equals a student's ID", async () => {
    const draft = await createDraft(admin, [
      'ContactName,DueDate,Description,UnitAmount,AccountCode',
      'Mia Novak,2027-06-24,Tuition,300.00,200',
    ]);

    expect(listColumnQuestions(draft)).toEqual(['missing_column externalId']);
  });

  it('asks whether "ID" beside a name is the student', async () => {
    const draft = await createDraft(admin, [
      'ID,Name,Title,Due,Price',
      '200,Jan Vogel,Fees,2027-06-24,5',
    ]);

    expect(listColumnQuestions(draft)).toEqual(['weak_match externalId A']);
  });
});
