import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createClass,
  deleteClass,
  getClass,
  listClasses,
  updateClass,
} from '../../services/api/classService';
import type { ClassFields, ClassFilter, SchoolClass } from '../../types/memberships';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { CLASSES_QUERY_KEY, useMembershipMutation } from './useMembershipMutation';

export function useClasses(filter: ClassFilter = {}): PagedQuery<SchoolClass> {
  return usePagedQuery({
    queryKey: [CLASSES_QUERY_KEY, 'list', filter],
    fetchPage: cursor => listClasses({ ...filter, cursor }),
    isPersisted: !filter.search,
  });
}

export function useClass(classId: string): UseQueryResult<SchoolClass> {
  return useQuery({
    queryKey: [CLASSES_QUERY_KEY, 'detail', classId],
    queryFn: () => getClass(classId),
  });
}

export function useCreateClass(): UseMutationResult<void, Error, ClassFields> {
  return useMembershipMutation(createClass);
}

export function useUpdateClass(classId: string): UseMutationResult<void, Error, ClassFields> {
  return useMembershipMutation(fields => updateClass(classId, fields));
}

/** Refetches only the lists, because the deleted class would answer 404. */
export function useDeleteClass(classId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteClass(classId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [CLASSES_QUERY_KEY, 'list'] }),
  });
}
