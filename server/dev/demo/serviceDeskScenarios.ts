import {
  ACCEPTED,
  ASSIGNED,
  COMPLETED,
  type DemoCalendar,
  type DemoScenario,
  type DemoStep,
} from './requestScenarios.js';

const TENANT_REPORT = { login: 'tenant', section: 'apartment', type: 'problem' } as const;

const REPORT_SCENARIOS: DemoScenario[] = [
  {
    ...TENANT_REPORT,
    clientId: 'demo-flood',
    fields: {
      category: 'plumbing',
      place: 'Basement',
      text: 'Water is pouring from a pipe by the storage rooms.',
    },
    ageInHours: 0.6,
    steps: [
      ...ACCEPTED,
      { action: 'assign', login: 'staff' },
      { action: 'mark_urgent' },
      { action: 'note', login: 'manager', text: 'The stopcock is behind the meter cupboard.' },
      { action: 'note', login: 'staff', text: 'Water is off. The plumber quoted €340.' },
    ],
  },
  {
    ...TENANT_REPORT,
    clientId: 'demo-lift',
    fields: {
      category: 'lift',
      place: 'Staircase B',
      text: 'The doors open and close three times before the lift moves.',
    },
    ageInHours: 76,
    steps: ASSIGNED,
  },
  {
    ...TENANT_REPORT,
    clientId: 'demo-socket',
    fields: { category: 'electrical', place: 'Hallway', text: 'The socket by the door is loose.' },
    ageInHours: 100,
    steps: [{ action: 'wait', hours: 70 }, ...COMPLETED],
  },
  {
    ...TENANT_REPORT,
    clientId: 'demo-radiator',
    fields: { category: 'heating', place: 'Bedroom', text: 'The radiator stays cold at the top.' },
    ageInHours: 150,
    steps: COMPLETED,
  },
  {
    ...TENANT_REPORT,
    clientId: 'demo-radiator-follow-up',
    previousClientId: 'demo-radiator',
    fields: {
      category: 'heating',
      place: 'Bedroom',
      text: 'It worked for a day, and is cold again.',
    },
    ageInHours: 5,
    steps: [],
  },
  {
    login: 'office',
    section: 'city',
    clientId: 'demo-duplicate-pothole',
    type: 'city_problem',
    fields: {
      category: 'roads',
      place: 'School Lane',
      text: 'A hole in the cycle lane nearly threw me off my bike.',
    },
    ageInHours: 8,
    steps: [{ action: 'mark_duplicate', originalClientId: 'demo-pothole' }],
  },
];

/** Urgent, late, repeated and duplicate reports, and today's guests at the gate. */
export function listServiceDeskScenarios({ getDate }: DemoCalendar): DemoScenario[] {
  function defineGuestPass(guestName: string, steps: DemoStep[]): DemoScenario {
    return {
      login: 'office',
      section: 'office',
      clientId: `demo-guest ${guestName}`,
      type: 'guest_pass',
      fields: { guestName, date: getDate(0) },
      ageInHours: 30,
      steps,
    };
  }

  return [
    ...REPORT_SCENARIOS,
    defineGuestPass('Aiko Tanaka', ACCEPTED),
    defineGuestPass('Maximilian Schönberger-Whitfield', ACCEPTED),
    defineGuestPass('Lucas Ferreira', [...ACCEPTED, { action: 'check_in' }]),
  ];
}
