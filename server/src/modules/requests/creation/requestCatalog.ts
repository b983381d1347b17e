import * as z from 'zod';

export const requestTypeSchema = z
  .enum([
    'car_pass',
    'guest_pass',
    'taxi',
    'cleaning',
    'problem',
    'certificate',
    'application',
    'benefit',
    'city_problem',
  ])
  .meta({ id: 'RequestType' });
export type RequestType = z.infer<typeof requestTypeSchema>;

export const PASS_TYPES: RequestType[] = ['car_pass', 'guest_pass'];
export const REPORT_TYPES: RequestType[] = ['problem', 'city_problem'];
export const DOCUMENT_TYPES: RequestType[] = ['certificate', 'application', 'benefit'];

/** For each type whose work can be reported as not fixed, the type of that report. */
export const FOLLOW_UP_TYPES: Partial<Record<RequestType, RequestType>> = {
  cleaning: 'problem',
  problem: 'problem',
  city_problem: 'city_problem',
};

export const problemCategorySchema = z.enum([
  'plumbing',
  'electrical',
  'heating',
  'lift',
  'internet',
  'shared_areas',
  'other',
]);

export const cityCategorySchema = z.enum([
  'roads',
  'lighting',
  'waste',
  'greenery',
  'vandalism',
  'other',
]);

export const certificateKindSchema = z.enum([
  'enrolment',
  'attendance',
  'transcript',
  'fees_paid',
  'other',
]);

export const applicationKindSchema = z.enum([
  'absence',
  'club',
  'class_transfer',
  'withdrawal',
  'other',
]);

export const benefitKindSchema = z.enum([
  'meals',
  'transport',
  'sibling_discount',
  'scholarship',
  'other',
]);

export const cleaningSlotSchema = z
  .enum(['08:00-10:00', '10:00-12:00', '12:00-14:00', '14:00-16:00', '16:00-18:00', '18:00-20:00'])
  .meta({ id: 'CleaningSlot', description: 'Start and end in the configured time zone' });

const typeListSchema = z.array(requestTypeSchema);

export const requestCatalogSchema = z
  .object({
    typesBySection: z.object({
      school: typeListSchema,
      apartment: typeListSchema,
      office: typeListSchema,
      expert: typeListSchema,
      city: typeListSchema,
    }),
    categories: z.object({
      problem: z.array(problemCategorySchema),
      city_problem: z.array(cityCategorySchema),
    }),
    kinds: z.object({
      certificate: z.array(certificateKindSchema),
      application: z.array(applicationKindSchema),
      benefit: z.array(benefitKindSchema),
    }),
    cleaningSlots: z.array(cleaningSlotSchema),
  })
  .meta({ id: 'RequestCatalog' });

/** `GET /config` serves this, and the app's forms offer the values in this order. */
export const REQUEST_CATALOG: z.infer<typeof requestCatalogSchema> = {
  typesBySection: {
    school: ['certificate', 'application', 'benefit', 'car_pass', 'guest_pass'],
    apartment: ['car_pass', 'problem', 'taxi', 'cleaning'],
    office: ['car_pass', 'guest_pass', 'problem'],
    expert: [],
    city: ['city_problem'],
  },
  categories: { problem: problemCategorySchema.options, city_problem: cityCategorySchema.options },
  kinds: {
    certificate: certificateKindSchema.options,
    application: applicationKindSchema.options,
    benefit: benefitKindSchema.options,
  },
  cleaningSlots: cleaningSlotSchema.options,
};
