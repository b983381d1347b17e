import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
  sectionSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { CONTRACT_LIMITS } from './contracts.limits.js';

export const rentalSectionSchema = sectionSchema.refine(
  section => ['apartment', 'office'].includes(section),
  'Expected one of apartment, office',
);

const labelSchema = createLineSchema(CONTRACT_LIMITS.propertyLabelMaxLength);

const areaSchema = z
  .string()
  .refine(
    area =>
      /^\d{1,9}(\.\d{1,2})?$/.test(area) &&
      Number(area) > 0 &&
      Number(area) <= CONTRACT_LIMITS.propertyMaxArea,
    {
      message: `Expected a decimal with up to two places, above 0 and at most ${CONTRACT_LIMITS.propertyMaxArea}`,
      params: { code: 'invalid_area', limit: CONTRACT_LIMITS.propertyMaxArea },
    },
  )
  .meta({ description: 'A decimal, in square metres', example: '68.50' });

export const rentedPropertySchema = z.object({
  id: idSchema,
  section: sectionSchema,
  label: z.string().meta({ description: 'The address' }),
  area: areaSchema,
  rooms: z.int().nullable(),
  description: z.string(),
});
export type RentedProperty = z.infer<typeof rentedPropertySchema>;

export const propertySchema = rentedPropertySchema
  .extend({
    hasActiveContract: z.boolean(),
    rentedFrom: dateSchema.nullable().meta({
      description: 'The earliest first day of its active contracts, which can be in the future',
    }),
    version: versionSchema,
  })
  .meta({ id: 'Property' });
export type Property = z.infer<typeof propertySchema>;

export const listPropertiesQuerySchema = pageQuerySchema.extend({
  section: sectionSchema,
  search: searchSchema.optional(),
});
export type ListPropertiesQuery = z.infer<typeof listPropertiesQuerySchema>;

export const propertyCursorSchema = z.object({ label: labelSchema, id: idSchema });
export type PropertyCursor = z.infer<typeof propertyCursorSchema>;

const propertyFieldsSchema = z.object({
  label: labelSchema,
  area: areaSchema,
  rooms: z.number().min(1).max(CONTRACT_LIMITS.propertyMaxRooms).int().nullable().default(null),
  description: createTextSchema(CONTRACT_LIMITS.propertyDescriptionMaxLength, 0).default(''),
});
export type PropertyFields = z.infer<typeof propertyFieldsSchema>;

export const updatePropertyBodySchema = propertyFieldsSchema.extend({
  version: expectedVersionSchema,
});
export type UpdatePropertyBody = z.infer<typeof updatePropertyBodySchema>;

export const createPropertyBodySchema = propertyFieldsSchema.extend({
  section: rentalSectionSchema,
  clientId: clientIdSchema,
});
export type CreatePropertyBody = z.infer<typeof createPropertyBodySchema>;
