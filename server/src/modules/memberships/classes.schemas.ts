import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import { createLineSchema, idSchema, searchSchema } from '../../common/schemas.js';
import { MEMBERSHIP_LIMITS } from './memberships.limits.js';

export const schoolClassSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    mentorId: idSchema.nullable().meta({ description: 'A user id' }),
    mentorName: z.string().nullable(),
    studentCount: z.int(),
  })
  .meta({ id: 'SchoolClass' });
export type SchoolClass = z.infer<typeof schoolClassSchema>;

export const listClassesQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
export type ListClassesQuery = z.infer<typeof listClassesQuerySchema>;

export const classFieldsSchema = z.object({
  name: createLineSchema(MEMBERSHIP_LIMITS.classNameMaxLength),
  mentorId: idSchema.nullable().default(null),
});
export type ClassFields = z.infer<typeof classFieldsSchema>;
