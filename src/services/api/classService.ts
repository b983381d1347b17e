import type { Page } from '../../types/api';
import type { ClassFields, ClassFilter, SchoolClass } from '../../types/memberships';
import { apiClient } from '../apiClient';

export async function listClasses(params: ClassFilter): Promise<Page<SchoolClass>> {
  const { data } = await apiClient.get<Page<SchoolClass>>('/classes', { params });
  return data;
}

export async function getClass(classId: string): Promise<SchoolClass> {
  // classId can come from a deep link.
  const { data } = await apiClient.get<SchoolClass>(`/classes/${encodeURIComponent(classId)}`);
  return data;
}

export async function createClass(fields: ClassFields): Promise<void> {
  await apiClient.post('/classes', fields);
}

export async function updateClass(classId: string, fields: ClassFields): Promise<void> {
  await apiClient.put(`/classes/${classId}`, fields);
}

export async function deleteClass(classId: string): Promise<void> {
  await apiClient.delete(`/classes/${classId}`);
}
