import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  idSchema,
  searchSchema,
} from '../../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../../common/versions.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';

export const schoolClassSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    mentorId: idSchema.nullable().meta({ description: 'A user id' }),
    mentorName: z.string().nullable(),
    studentCount: z.int(),
    version: versionSchema,
  })
  .meta({ id: 'SchoolClass' });
export type SchoolClass = z.infer<typeof schoolClassSchema>;

export const listClassesQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
export type ListClassesQuery = z.infer<typeof listClassesQuerySchema>;

const classFieldsSchema = z.object({
  name: createLineSchema(MEMBERSHIP_LIMITS.classNameMaxLength),
  mentorId: idSchema.nullable().default(null),
});
export type ClassFields = z.infer<typeof classFieldsSchema>;

export const createClassBodySchema = classFieldsSchema.extend({
  clientId: clientIdSchema.optional(),
});
export type CreateClassBody = z.infer<typeof createClassBodySchema>;

export const updateClassBodySchema = classFieldsSchema.extend({ version: expectedVersionSchema });
export type UpdateClassBody = z.infer<typeof updateClassBodySchema>;
