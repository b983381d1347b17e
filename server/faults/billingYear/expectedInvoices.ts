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

// This calculation imports nothing from the server, so that it cannot share a mistake with it.

export type InvoiceFacts = { accountId: string; dueDate: string; cents: number };

const RENT_MONTHS = [...TUITION_MONTHS, '2028-07'];
const JOINER_FIRST_MONTH = '2027-12';
const LEAVER_LAST_MONTH = '2028-03';
const PRIMARY_PAUSED_MONTH = '2028-01';

function getTuitionCents({ isSecondary }: Student, month: string): number {
  if (!isSecondary) {
    return PRIMARY_MONTHLY_CENTS;
  }
  const laterCents = Math.floor(SECONDARY_YEARLY_CENTS / 10);
  return month === TUITION_MONTHS[0] ? SECONDARY_YEARLY_CENTS - 9 * laterCents : laterCents;
}

function listTuition(student: Student, { joiner, leaver }: District): InvoiceFacts[] {
  return TUITION_MONTHS.filter(month => student !== joiner || month >= JOINER_FIRST_MONTH)
    .filter(month => student !== leaver || month <= LEAVER_LAST_MONTH)
    .filter(month => student.isSecondary || month !== PRIMARY_PAUSED_MONTH)
    .map(month => {
      const dueDate = `${month}-05`;
      const fullCents = getTuitionCents(student, month);
      const percentCents = Math.round((fullCents * student.discountPercent) / 100);
      const bursaryCents = dueDate <= BURSARY_END_DATE ? student.bursaryCents : 0;
      return {
        accountId: student.id,
        dueDate,
        cents: Math.max(fullCents - percentCents - bursaryCents, 0),
      };
    });
}

function listMonthDates(month: string): string[] {
  return Array.from({ length: 31 }, (_, index) => new Date(Date.parse(month) + index * 86_400_000))
    .map(day => day.toISOString().slice(0, 10))
    .filter(date => date.startsWith(month));
}

function listRent(
  tenancy: Tenancy,
  { raisedTenancy, terminatedTenancy }: District,
): InvoiceFacts[] {
  const { id: accountId, startDate, endDate, dueDay, rentCents } = tenancy;
  return RENT_MONTHS.flatMap(month => {
    const dates = listMonthDates(month);
    const rentedDates = dates
      .filter(date => date >= startDate && date <= endDate)
      .filter(date => tenancy !== terminatedTenancy || date < EVENT_DATES.termination);
    const raiseCents =
      tenancy === raisedTenancy && month >= RENT_RAISE.month ? RENT_RAISE.cents : 0;
    const cents = Math.round(((rentCents + raiseCents) * rentedDates.length) / dates.length);
    const [dueDate = ''] = [startDate, ...dates.slice(0, dueDay)].sort().reverse();
    return rentedDates.length > 0 ? { accountId, dueDate, cents } : [];
  });
}

export function listExpectedInvoices(district: District): InvoiceFacts[] {
  return [
    ...[...district.students, district.joiner].flatMap(student => listTuition(student, district)),
    ...district.tenancies.flatMap(tenancy => listRent(tenancy, district)),
  ];
}

/** Each family gets one message for each due date on which it has tuition. */
export function countExpectedFamilyMessages(district: District): number {
  const messageKeys = [...district.students, district.joiner].flatMap(student =>
    listTuition(student, district).map(({ dueDate }) => `${student.familyNumber} ${dueDate}`),
  );
  return new Set(messageKeys).size;
}
