import type { Creation, Page, RequestBody } from '../../types/api';
import type {
  ClassFilter,
  ClassPromotion,
  ClassPromotionPlan,
  SchoolClass,
} from '../../types/memberships';
import { apiClient, postCreation } from '../apiClient';

export async function listClasses(params: ClassFilter): Promise<Page<SchoolClass>> {
  const { data } = await apiClient.get<Page<SchoolClass>>('/classes', { params });
  return data;
}

export async function getClass(classId: string): Promise<SchoolClass> {
  // classId can come from a deep link.
  const { data } = await apiClient.get<SchoolClass>(`/classes/${encodeURIComponent(classId)}`);
  return data;
}

export function createClass(body: RequestBody<'createClass'>): Promise<Creation<SchoolClass>> {
  return postCreation('/classes', body);
}

export async function updateClass(
  classId: string,
  body: RequestBody<'updateClass'>,
): Promise<SchoolClass> {
  const { data } = await apiClient.put<SchoolClass>(`/classes/${classId}`, body);
  return data;
}

export async function deleteClass(classId: string): Promise<void> {
  await apiClient.delete(`/classes/${classId}`);
}

export async function getClassPromotionPlan(): Promise<ClassPromotionPlan> {
  const { data } = await apiClient.get<ClassPromotionPlan>('/class-promotions/plan');
  return data;
}

export function promoteClasses(
  body: RequestBody<'promoteClasses'>,
): Promise<Creation<ClassPromotion>> {
  return postCreation('/class-promotions', body);
}
