import type { Page } from '../types/api';
import type { Import, ImportDetail, ImportFormats, ImportTarget } from '../types/imports';
import { apiClient } from './apiClient';

// 10 MB at 1 Mbit/s takes 80 seconds.
const UPLOAD_TIMEOUT_MS = 120_000;

export function getTemplatePath({ section, kind }: ImportTarget): string {
  return `/imports/template?section=${section}&kind=${kind}`;
}

export async function listImports(target: ImportTarget, limit: number): Promise<Page<Import>> {
  const { data } = await apiClient.get<Page<Import>>('/imports', { params: { ...target, limit } });
  return data;
}

export async function createImport(target: ImportTarget, body: FormData): Promise<ImportDetail> {
  const { data } = await apiClient.postForm<ImportDetail>('/imports', body, {
    params: target,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}

export async function getImport(importId: string): Promise<ImportDetail> {
  // importId can come from a deep link.
  const { data } = await apiClient.get<ImportDetail>(`/imports/${encodeURIComponent(importId)}`);
  return data;
}

export async function chooseImportFormats(
  importId: string,
  formats: ImportFormats,
): Promise<ImportDetail> {
  const { data } = await apiClient.post<ImportDetail>(
    `/imports/${importId}/choose-formats`,
    formats,
  );
  return data;
}

export async function commitImport(importId: string): Promise<ImportDetail> {
  const { data } = await apiClient.post<ImportDetail>(`/imports/${importId}/commit`);
  return data;
}
