import * as z from 'zod';
import {
  createLineSchema,
  createTextSchema,
  dateSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { REQUEST_LIMITS } from '../requests.limits.js';
import {
  applicationKindSchema,
  benefitKindSchema,
  certificateKindSchema,
  cityCategorySchema,
  cleaningSlotSchema,
  problemCategorySchema,
} from './requestCatalog.js';

const PLATE_INPUT_MAX_LENGTH = 100;

// Some scripts, such as Devanagari, write a vowel as a combining mark.
const PLATE_PATTERN = new RegExp(
  `^[\\p{L}\\p{Nd}][\\p{L}\\p{M}\\p{Nd}]{0,${REQUEST_LIMITS.plateMaxLength - 1}}$`,
  'u',
);

/** Uppercases a plate or a pass code, and removes its spaces and hyphens. */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '');
}

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const plateSchema = z
  .string()
  .refine(text => text.length <= PLATE_INPUT_MAX_LENGTH, {
    message: `Expected at most ${PLATE_INPUT_MAX_LENGTH} characters, including separators`,
    params: { code: 'invalid_plate', limit: REQUEST_LIMITS.plateMaxLength },
    abort: true,
  })
  .overwrite(normalizeIdentifier)
  .refine(plate => PLATE_PATTERN.test(plate), {
    message: `Expected 1 to ${REQUEST_LIMITS.plateMaxLength} letters or digits`,
    params: { code: 'invalid_plate', limit: REQUEST_LIMITS.plateMaxLength },
  });

const addressSchema = createLineSchema(REQUEST_LIMITS.addressMaxLength);

const carPassFieldsSchema = z
  .object({ plate: plateSchema, validFrom: timestampSchema, validTo: timestampSchema })
  .meta({ id: 'CarPassFields' });
export type CarPassFields = z.infer<typeof carPassFieldsSchema>;

const guestPassFieldsSchema = z
  .object({
    guestName: createLineSchema(REQUEST_LIMITS.guestNameMaxLength).min(
      REQUEST_LIMITS.guestNameMinLength,
    ),
    date: dateSchema,
  })
  .meta({ id: 'GuestPassFields' });

const taxiFieldsSchema = z
  .object({
    pickup: coordinatesSchema.nullish(),
    pickupAddress: addressSchema.nullish(),
    dropoff: coordinatesSchema.nullish(),
    dropoffAddress: addressSchema.nullish(),
    pickupTime: timestampSchema.nullish().meta({ description: 'Absent or null means now' }),
  })
  .meta({ id: 'TaxiFields', description: 'Each stop needs a point, an address or both' });
export type TaxiFields = z.infer<typeof taxiFieldsSchema>;

const cleaningFieldsSchema = z
  .object({ date: dateSchema, slot: cleaningSlotSchema })
  .meta({ id: 'CleaningFields' });

const problemShape = {
  text: createTextSchema(REQUEST_LIMITS.problemTextMaxLength, REQUEST_LIMITS.problemTextMinLength),
  place: addressSchema.nullish().meta({ description: 'Required unless the request has location' }),
};

const commentSchema = createTextSchema(REQUEST_LIMITS.requestCommentMaxLength, 0).nullish();

/** A request's type, with the fields of that type. */
export const requestContentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('car_pass'), fields: carPassFieldsSchema }),
    z.object({ type: z.literal('guest_pass'), fields: guestPassFieldsSchema }),
    z.object({ type: z.literal('taxi'), fields: taxiFieldsSchema }),
    z.object({ type: z.literal('cleaning'), fields: cleaningFieldsSchema }),
    z.object({
      type: z.literal('problem'),
      fields: z.object({ category: problemCategorySchema, ...problemShape }),
    }),
    z.object({
      type: z.literal('city_problem'),
      fields: z.object({ category: cityCategorySchema, ...problemShape }),
    }),
    z.object({
      type: z.literal('certificate'),
      fields: z.object({ kind: certificateKindSchema, comment: commentSchema }),
    }),
    z.object({
      type: z.literal('application'),
      fields: z.object({ kind: applicationKindSchema, comment: commentSchema }),
    }),
    z.object({
      type: z.literal('benefit'),
      fields: z.object({ kind: benefitKindSchema, comment: commentSchema }),
    }),
  ])
  .meta({ id: 'RequestContent' });
export type RequestContent = z.infer<typeof requestContentSchema>;
