import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createClass,
  deleteClass,
  getClass,
  listClasses,
  updateClass,
} from '../../services/memberships/classService';
import type { ClassFields, ClassFilter, SchoolClass } from '../../types/memberships';
import { createClassFilter } from '../../utils/memberships/listFilters';
import { useCreateMutation } from '../common/useCreateMutation';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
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

export function useCreateClass(): UseMutationResult<SchoolClass, Error, ClassFields> {
  return useCreateMutation<SchoolClass, ClassFields>(MEMBERSHIP_RELATED_TOPICS, createClass, {
    describeSaved: ({ id, name }) => ({ summary: name, path: `classes/${id}` }),
    correctSaved: ({ id, version }, fields) => updateClass(id, { ...fields, version }),
  });
}

export function useClassEditor(classId: string): RecordEditor<SchoolClass, ClassFields> {
  return useRecordEditor<SchoolClass, ClassFields>({
    id: classId,
    topics: MEMBERSHIP_RELATED_TOPICS,
    fetchRecord: getClass,
    updateRecord: updateClass,
    getFields: schoolClass => schoolClass,
    describeFields: ({ name, mentorId, mentorName }) => [
      { label: t('classes.name'), value: name },
      { label: t('classes.mentor'), value: mentorName, id: mentorId },
    ],
  });
}

export function useDeleteClass(classId: string): DeleteMutation {
  return useDeleteMutation([CLASSES_TOPIC], () => deleteClass(classId));
}
