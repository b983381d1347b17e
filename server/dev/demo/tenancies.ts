import type { PropertyFields } from '../../src/modules/contracts/properties.schemas.js';
import { DEMO_ACCOUNTS } from './accounts.js';

/** `startMonthOffset` counts months from the current one, and `rent` is the monthly amount. */
export type DemoTerm = { startMonthOffset: number; monthCount: number; rent: string };

export type DemoTenancy = {
  section: 'apartment' | 'office';
  property: PropertyFields;
  /** The billing account is created when it does not exist. Undefined for a vacant property. */
  tenant?: { externalId: string; name: string };
  terms: DemoTerm[];
};

/** A tenant's first property becomes the property of the billing account. */
export const DEMO_TENANCIES: DemoTenancy[] = [
  {
    section: 'apartment',
    property: {
      label: '14 Linden Court, third floor',
      area: '68.50',
      rooms: 3,
      description:
        'A bright corner apartment with a south-facing balcony over the courtyard. Fitted kitchen, oak floors and underfloor heating. Cellar 14 and a bicycle space are included.',
    },
    tenant: DEMO_ACCOUNTS.household,
    terms: [
      { startMonthOffset: -22, monthCount: 12, rent: '940.00' },
      { startMonthOffset: -10, monthCount: 24, rent: '980.00' },
    ],
  },
  {
    section: 'apartment',
    property: {
      label: 'Parking space P-22',
      area: '12.50',
      rooms: null,
      description: 'In the garage under Linden Court, beside the lift. It has an 11 kW charger.',
    },
    tenant: DEMO_ACCOUNTS.household,
    terms: [{ startMonthOffset: -10, monthCount: 12, rent: '60.00' }],
  },
  {
    section: 'apartment',
    property: {
      label: '3 Linden Court, ground floor',
      area: '92.00',
      rooms: 4,
      description: 'A step-free family apartment with two bathrooms and a private garden.',
    },
    tenant: { externalId: 'A-0103', name: 'Okafor household' },
    terms: [{ startMonthOffset: -17, monthCount: 36, rent: '1,340.00' }],
  },
  {
    section: 'apartment',
    property: {
      label: '2 Alder Yard, first floor',
      area: '47.20',
      rooms: 2,
      description: 'A furnished apartment with a view of the canal.',
    },
    tenant: { externalId: 'A-0502', name: 'Lindgren household' },
    terms: [{ startMonthOffset: -5, monthCount: 12, rent: '760.00' }],
  },
  {
    section: 'apartment',
    property: {
      label: '21 Canal Walk, top floor',
      area: '34.00',
      rooms: 1,
      description: 'A newly painted studio with a roof terrace.',
    },
    terms: [],
  },
  {
    section: 'office',
    property: {
      label: 'Technopark A, suite 207',
      area: '164.00',
      rooms: 5,
      description:
        'An open-plan office for 18 desks, with two meeting rooms, a workshop with three-phase power, and a kitchen. Fibre internet and access at all hours are included.',
    },
    tenant: DEMO_ACCOUNTS.company,
    terms: [{ startMonthOffset: -14, monthCount: 36, rent: '3,200.00' }],
  },
  {
    section: 'office',
    property: {
      label: 'Technopark B, studio 12',
      area: '38.00',
      rooms: 1,
      description: 'A furnished studio for four desks, on the start-up floor.',
    },
    tenant: DEMO_ACCOUNTS.company,
    terms: [{ startMonthOffset: -26, monthCount: 12, rent: '690.00' }],
  },
  {
    section: 'office',
    property: {
      label: 'Technopark B, suite 311',
      area: '110.00',
      rooms: 3,
      description: 'Two offices and a darkroom, on the quiet side of the building.',
    },
    tenant: { externalId: 'O-0511', name: 'Kestrel Optics' },
    terms: [{ startMonthOffset: -8, monthCount: 24, rent: '2,150.00' }],
  },
  {
    section: 'office',
    property: {
      label: 'Technopark A, lab 104',
      area: '210.00',
      rooms: 6,
      description: 'A wet laboratory with four fume hoods, a cold room and a loading door.',
    },
    tenant: { externalId: 'O-1104', name: 'Verdant Biolabs' },
    terms: [{ startMonthOffset: 1, monthCount: 60, rent: '5,100.00' }],
  },
  {
    section: 'apartment',
    property: {
      label: '8 Alder Yard, second floor',
      area: '55.00',
      rooms: 2,
      description: 'A quiet apartment at the back of the house, with a loggia.',
    },
    tenant: { externalId: 'A-0808', name: 'Sandoval household' },
    terms: [{ startMonthOffset: -7, monthCount: 24, rent: '870.00' }],
  },
];
