import type { Section } from '../../src/common/schemas.js';
import type {
  Coordinates,
  RequestContent,
} from '../../src/modules/requests/creation/requestFields.schemas.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import type { DemoDocument, DemoPicture } from './files.js';
import type { DEMO_USERS } from './users.js';

export type DemoLogin = keyof typeof DEMO_USERS;

export type DemoStep =
  | { action: 'accept' | 'start' | 'complete' | 'cancel' | 'revoke_pass' }
  | { action: 'mark_urgent' | 'check_in' }
  | { action: 'wait'; hours: number }
  | { action: 'assign'; login: DemoLogin }
  | { action: 'mark_duplicate'; originalClientId: string }
  | { action: 'reject'; reason: string }
  | { action: 'comment' | 'note'; login: DemoLogin; text: string }
  | { action: 'attach'; document: DemoDocument }
  | { action: 'share_position'; position: Coordinates };

export type DemoScenario = RequestContent & {
  clientId: string;
  login: DemoLogin;
  section: Section;
  billingAccountId?: string;
  location?: Coordinates;
  picture?: DemoPicture;
  /** The older scenario that this one follows up. */
  previousClientId?: string;
  ageInHours: number;
  steps: DemoStep[];
};

/** `dayOffset` counts days from today, and `time` is HH:mm. */
export type DemoCalendar = {
  getDate: (dayOffset: number) => string;
  getTimestamp: (dayOffset: number, time: string) => string;
};

export const ACCEPTED: DemoStep[] = [{ action: 'accept' }];
export const ASSIGNED: DemoStep[] = [...ACCEPTED, { action: 'assign', login: 'executor' }];
const STARTED: DemoStep[] = [...ASSIGNED, { action: 'start' }];
export const COMPLETED: DemoStep[] = [...STARTED, { action: 'complete' }];

function listSchoolScenarios({ getDate }: DemoCalendar): DemoScenario[] {
  const author = { login: 'parent', section: 'school' } as const;
  const document = {
    title: 'Certificate of enrolment',
    paragraphs: ['This certifies that Mia Novak is a full-time student in class 5B.'],
  };
  return [
    {
      ...author,
      clientId: 'demo-certificate',
      billingAccountId: DEMO_ACCOUNTS.mia.id,
      type: 'certificate',
      fields: { kind: 'enrolment', comment: 'We need it for her transport card.' },
      ageInHours: 120,
      steps: [
        ...ACCEPTED,
        { action: 'start' },
        { action: 'attach', document },
        { action: 'complete' },
      ],
    },
    {
      ...author,
      clientId: 'demo-benefit',
      billingAccountId: DEMO_ACCOUNTS.leo.id,
      type: 'benefit',
      fields: { kind: 'transport' },
      ageInHours: 216,
      steps: [
        { action: 'reject', reason: 'Travel support is for homes more than 3 km from school.' },
      ],
    },
    {
      ...author,
      clientId: 'demo-application',
      billingAccountId: DEMO_ACCOUNTS.leo.id,
      type: 'application',
      fields: { kind: 'absence', comment: 'Leo has a dentist appointment on Thursday morning.' },
      ageInHours: 2,
      steps: [],
    },
    {
      ...author,
      clientId: 'demo-school-guest-pass',
      billingAccountId: DEMO_ACCOUNTS.mia.id,
      type: 'guest_pass',
      fields: { guestName: 'Vera Novak', date: getDate(3) },
      ageInHours: 23,
      steps: ACCEPTED,
    },
  ];
}

function listApartmentScenarios({ getDate, getTimestamp }: DemoCalendar): DemoScenario[] {
  const author = { login: 'tenant', section: 'apartment' } as const;
  return [
    {
      ...author,
      clientId: 'demo-car-pass',
      type: 'car_pass',
      fields: {
        plate: 'LD482',
        validFrom: getTimestamp(1, '10:00'),
        validTo: getTimestamp(1, '12:00'),
      },
      ageInHours: 1,
      steps: [
        ...ASSIGNED,
        {
          action: 'comment',
          login: 'executor',
          text: 'Come in by the north gate. Visitor bays are on your left.',
        },
      ],
    },
    {
      ...author,
      clientId: 'demo-taxi',
      type: 'taxi',
      fields: {
        pickup: { lat: 52.4278, lon: 13.5267 },
        pickupAddress: 'Linden Court',
        dropoff: { lat: 52.4322, lon: 13.5345 },
        dropoffAddress: 'Technopark',
      },
      ageInHours: 0.3,
      steps: [...STARTED, { action: 'share_position', position: { lat: 52.43, lon: 13.5315 } }],
    },
    {
      ...author,
      clientId: 'demo-problem',
      type: 'problem',
      fields: {
        category: 'plumbing',
        place: 'Kitchen',
        text: 'The tap drips even when it is fully closed, and the cupboard below is getting damp.',
      },
      picture: 'drippingTap',
      ageInHours: 22,
      steps: [
        { action: 'comment', login: 'manager', text: 'When could a plumber come by?' },
        { action: 'comment', login: 'tenant', text: 'Any weekday after 15:00, thank you.' },
      ],
    },
    {
      ...author,
      clientId: 'demo-cleaning',
      type: 'cleaning',
      fields: { date: getDate(1), slot: '14:00-16:00' },
      ageInHours: 48,
      steps: ASSIGNED,
    },
    {
      ...author,
      clientId: 'demo-past-cleaning',
      type: 'cleaning',
      fields: { date: getDate(-11), slot: '10:00-12:00' },
      ageInHours: 336,
      steps: [{ action: 'cancel' }],
    },
  ];
}

function listOfficeScenarios({ getDate, getTimestamp }: DemoCalendar): DemoScenario[] {
  const author = { login: 'office', section: 'office' } as const;
  const defineCarPass = (plate: string, dayOffset: number): RequestContent => ({
    type: 'car_pass',
    fields: {
      plate,
      validFrom: getTimestamp(dayOffset, '01:00'),
      validTo: getTimestamp(dayOffset, '23:30'),
    },
  });
  return [
    {
      ...author,
      ...defineCarPass('BR2040', 0),
      clientId: 'demo-valid-pass',
      ageInHours: 25,
      steps: ACCEPTED,
    },
    {
      ...author,
      ...defineCarPass('KM77', -2),
      clientId: 'demo-expired-pass',
      ageInHours: 96,
      steps: ACCEPTED,
    },
    {
      ...author,
      ...defineCarPass('XT905', 2),
      clientId: 'demo-revoked-pass',
      ageInHours: 49,
      steps: [...ACCEPTED, { action: 'revoke_pass' }],
    },
    {
      ...author,
      clientId: 'demo-guest-pass',
      type: 'guest_pass',
      fields: { guestName: 'Priya Nair', date: getDate(2) },
      ageInHours: 0.5,
      steps: [],
    },
  ];
}

const CITY_SCENARIOS: DemoScenario[] = [
  {
    login: 'tenant',
    section: 'city',
    clientId: 'demo-street-lamp',
    type: 'city_problem',
    fields: { category: 'lighting', text: 'The lamp by the crossing has been dark for a week.' },
    location: { lat: 52.4311, lon: 13.5284 },
    picture: 'brokenStreetLamp',
    ageInHours: 72,
    steps: [
      ...ACCEPTED,
      { action: 'start' },
      { action: 'comment', login: 'manager', text: 'Thank you. A new lamp head is on order.' },
    ],
  },
  {
    login: 'parent',
    section: 'city',
    clientId: 'demo-pothole',
    type: 'city_problem',
    fields: {
      category: 'roads',
      place: 'Near the school gate',
      text: 'There is a deep pothole in the cycle lane. Children swerve into the road to avoid it.',
    },
    location: { lat: 52.4316, lon: 13.5269 },
    picture: 'pothole',
    ageInHours: 26,
    steps: [],
  },
];

/** Covers every type and status. */
export function listDemoScenarios(calendar: DemoCalendar): DemoScenario[] {
  return [
    ...listSchoolScenarios(calendar),
    ...listApartmentScenarios(calendar),
    ...listOfficeScenarios(calendar),
    ...CITY_SCENARIOS,
  ];
}
