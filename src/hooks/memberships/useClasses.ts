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
import { createClassFilter } from '../../utils/listFilters/memberships';
import { useEditedRecord } from '../common/useEditedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { CLASSES_TOPIC, MEMBERSHIP_RELATED_TOPICS } from './useRefreshMemberships';

export function useClasses(filter: ClassFilter = {}): PagedQuery<SchoolClass> {
  return usePagedQuery({
    queryKey: [CLASSES_TOPIC, 'list', filter],
    fetchPage: cursor => listClasses({ ...filter, cursor }),
    offlineList: createClassFilter(filter),
    isPersisted: !filter.search,
  });
}

export function useClass(classId: string): UseQueryResult<SchoolClass> {
  return useQuery({
    queryKey: [CLASSES_TOPIC, 'detail', classId],
    queryFn: () => getClass(classId),
  });
}

export function useCreateClass(): UseMutationResult<void, Error, ClassFields> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, createClass);
}

export function useUpdateClass(classId: string): UseMutationResult<void, Error, ClassFields> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, fields => updateClass(classId, fields));
}

/** Refetches only the lists, because the deleted class would answer 404. */
export function useDeleteClass(classId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteClass(classId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [CLASSES_TOPIC, 'list'] }),
  });
}

export function useEditedClass(classId: string): UseQueryResult<SchoolClass> {
  return useEditedRecord(classId, getClass);
}
