import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getClassPromotionPlan, promoteClasses } from '../../services/memberships/classService';
import type {
  ClassPromotion,
  ClassPromotionFields,
  ClassPromotionPlan,
} from '../../types/memberships';
import { describePromotion } from '../../utils/memberships/promotions';
import { useCreateMutation } from '../common/useCreateMutation';
import { CLASSES_TOPIC, MEMBERSHIP_RELATED_TOPICS } from './useRefreshMemberships';

export function useClassPromotionPlan(): UseQueryResult<ClassPromotionPlan> {
  return useQuery({
    queryKey: [CLASSES_TOPIC, 'promotion-plan'],
    queryFn: getClassPromotionPlan,
    meta: { isPersisted: false },
  });
}

export function usePromoteClasses(): UseMutationResult<
  ClassPromotion,
  Error,
  ClassPromotionFields
> {
  return useCreateMutation<ClassPromotion, ClassPromotionFields>(
    MEMBERSHIP_RELATED_TOPICS,
    promoteClasses,
    {
      describeSaved: promotion => ({
        summary: describePromotion(promotion),
        path: 'staff/school/classes',
      }),
    },
  );
}
