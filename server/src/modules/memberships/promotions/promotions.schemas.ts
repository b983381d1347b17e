import * as z from 'zod';
import {
  clientIdSchema,
  createLineSchema,
  idSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { expectedVersionSchema } from '../../../common/versions.js';
import { schoolClassSchema } from '../classes/classes.schemas.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';

export const classPromotionSchema = z
  .object({
    id: idSchema,
    movedCount: z.int().meta({ description: 'Students who changed class' }),
    leaverCount: z.int().meta({ description: 'Students who were archived' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ClassPromotion' });
export type ClassPromotion = z.infer<typeof classPromotionSchema>;

const promotionSuggestionSchema = z.object({
  action: z.enum(['move', 'leave', 'stay']),
  nextName: z
    .string()
    .nullable()
    .meta({ description: 'The name with its year increased. That class may not exist yet' }),
});
export type PromotionSuggestion = z.infer<typeof promotionSuggestionSchema>;

export const promotionPlanSchema = z
  .object({
    classes: z.array(
      z.object({ ...schoolClassSchema.shape, suggestion: promotionSuggestionSchema }),
    ),
    lastPromotion: classPromotionSchema.optional(),
  })
  .meta({ id: 'ClassPromotionPlan' });
export type PromotionPlan = z.infer<typeof promotionPlanSchema>;

const classMoveSchema = z.object({
  classId: idSchema,
  version: expectedVersionSchema,
  targetName: createLineSchema(MEMBERSHIP_LIMITS.classNameMaxLength).nullable().meta({
    description:
      'A missing class is created. Null archives the students with today as their last day',
  }),
});
export type RequestedMove = z.infer<typeof classMoveSchema>;

export const promoteClassesBodySchema = z.object({
  clientId: clientIdSchema,
  moves: z
    .array(classMoveSchema)
    .min(1)
    .max(MEMBERSHIP_LIMITS.classPromotionMaxCount)
    .refine(
      moves => new Set(moves.map(move => move.classId)).size === moves.length,
      'Expected each classId once',
    )
    .meta({ description: 'The students of a class that is not listed stay in it' }),
  movesMentors: z
    .boolean()
    .default(false)
    .meta({ description: 'Mentors follow their students instead of staying with the class' }),
});
export type PromoteClassesBody = z.infer<typeof promoteClassesBodySchema>;
