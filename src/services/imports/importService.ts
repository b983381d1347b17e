import type { FileStore } from '../../platform/types';
import type { Page } from '../../types/api';
import type { LocalFile } from '../../types/files';
import type {
  ColumnChoice,
  Import,
  ImportDecisionAnswer,
  ImportDetail,
  ImportFormats,
  ImportTarget,
} from '../../types/imports';
import { apiClient } from '../apiClient';
import { postFile } from '../files/uploadService';

export function getTemplatePath({ section, kind }: ImportTarget): string {
  return `/imports/template?section=${section}&kind=${kind}`;
}

export async function listImports(target: ImportTarget, limit: number): Promise<Page<Import>> {
  const { data } = await apiClient.get<Page<Import>>('/imports', { params: { ...target, limit } });
  return data;
}

export function createImport(
  fileStore: FileStore,
  file: LocalFile,
  target: ImportTarget,
): Promise<ImportDetail> {
  return postFile(fileStore, { path: '/imports', params: target, file });
}

export async function getImport(importId: string): Promise<ImportDetail> {
  // importId can come from a deep link.
  const { data } = await apiClient.get<ImportDetail>(`/imports/${encodeURIComponent(importId)}`);
  return data;
}

async function postAnswer(importId: string, action: string, body: object): Promise<ImportDetail> {
  const { data } = await apiClient.post<ImportDetail>(`/imports/${importId}/${action}`, body, {
    isRepeatable: true,
  });
  return data;
}

export function chooseImportColumns(importId: string, choice: ColumnChoice): Promise<ImportDetail> {
  return postAnswer(importId, 'choose-columns', choice);
}

export function chooseImportFormats(
  importId: string,
  formats: ImportFormats,
): Promise<ImportDetail> {
  return postAnswer(importId, 'choose-formats', formats);
}

export function answerImportDecision(
  importId: string,
  answer: ImportDecisionAnswer,
): Promise<ImportDetail> {
  return postAnswer(importId, 'decide', answer);
}

export async function commitImport(importId: string): Promise<ImportDetail> {
  const { data } = await apiClient.post<ImportDetail>(`/imports/${importId}/commit`);
  return data;
}
