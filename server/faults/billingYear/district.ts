import { randomUUID } from 'node:crypto';

// The facts of a simulated year, which includes February 2028. Amounts are in cents.

export type Student = {
  id: string;
  isSecondary: boolean;
  /** Students with the same number share a parent. */
  familyNumber: number;
  discountPercent: number;
  /** Applies to invoices due until `BURSARY_END_DATE`. */
  bursaryCents: number;
};

export type Tenancy = {
  /** Of both the account and the contract. */
  id: string;
  section: 'apartment' | 'office';
  startDate: string;
  endDate: string;
  dueDay: number;
  rentCents: number;
};

export type District = {
  students: Student[];
  /** Is not in `students`. */
  joiner: Student;
  leaver: Student;
  tenancies: Tenancy[];
  raisedTenancy: Tenancy;
  terminatedTenancy: Tenancy;
};

export const FIRST_DATE = '2027-08-01';
export const LAST_DATE = '2028-07-31';

export const TUITION_MONTHS = [
  '2027-09',
  '2027-10',
  '2027-11',
  '2027-12',
  '2028-01',
  '2028-02',
  '2028-03',
  '2028-04',
  '2028-05',
  '2028-06',
];
export const PRIMARY_MONTHLY_CENTS = 600_05;
export const SECONDARY_YEARLY_CENTS = 7_777_77;
export const BURSARY_END_DATE = '2028-02-29';
export const RENT_RAISE = { month: '2028-02', cents: 45_50 };

export const EVENT_DATES = {
  rentRaise: '2027-10-10',
  joining: '2027-11-10',
  pause: '2027-12-10',
  resumption: '2028-01-10',
  termination: '2028-02-10',
  leaving: '2028-03-10',
};

/** March's tuition is to be issued on the second of these days. */
export const DOWNTIME_DATES = ['2028-02-19', '2028-02-20', '2028-02-21'];

const DUE_DAYS = [1, 3, 5, 15, 29, 30, 31];
const START_DATES = ['2026-05-01', '2027-09-01', '2027-10-20', '2028-02-10'];
const END_DATES = ['2028-06-30', '2028-02-20', '2028-07-15'];

function pickCyclically<Value>(values: Value[], index: number): Value {
  return values[index % values.length] as Value;
}

function createStudent(index: number): Student {
  const isSibling = index % 4 === 1;
  return {
    id: randomUUID(),
    isSecondary: index % 3 === 0,
    familyNumber: isSibling ? index - 1 : index,
    discountPercent: isSibling ? 10 : 0,
    bursaryCents: index % 9 === 0 ? pickCyclically([150_00, 900_00], index) : 0,
  };
}

function createTenancy(index: number): Tenancy {
  return {
    id: randomUUID(),
    section: index % 5 === 4 ? 'office' : 'apartment',
    startDate: pickCyclically(START_DATES, index),
    endDate: pickCyclically(END_DATES, index),
    dueDay: pickCyclically(DUE_DAYS, index),
    rentCents: 1180_50 + 7_13 * index,
  };
}

export function createDistrict(studentCount: number, tenancyCount: number): District {
  const leaver = createStudent(studentCount - 1);
  const raisedTenancy = createTenancy(0);
  // It is ended before its February rent is issued, so that invoice is prorated.
  const terminatedTenancy = { ...createTenancy(0), dueDay: 29 };
  return {
    students: [
      ...Array.from({ length: studentCount - 1 }, (_, index) => createStudent(index)),
      leaver,
    ],
    joiner: createStudent(studentCount),
    leaver,
    tenancies: [
      ...Array.from({ length: tenancyCount - 2 }, (_, index) => createTenancy(index)),
      raisedTenancy,
      terminatedTenancy,
    ],
    raisedTenancy,
    terminatedTenancy,
  };
}
