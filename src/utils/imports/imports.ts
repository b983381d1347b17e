import { t } from 'i18next';
import type {
  FieldDescriber,
  ImportChange,
  ImportReport,
  ImportRowError,
  ImportTarget,
} from '../../types/imports';
import { getFieldErrorMessage } from '../errorMessages';

type ImportSubject = 'invoices' | 'students' | 'households' | 'companies';

/** Returns the key under `imports.subjects` that names the imported records. */
export function getImportSubject({ section, kind }: ImportTarget): ImportSubject {
  if (kind === 'invoices') {
    return 'invoices';
  }
  if (section === 'school') {
    return 'students';
  }
  return section === 'apartment' ? 'households' : 'companies';
}

/** "600 students" */
export function formatRecordCount(target: ImportTarget, count: number): string {
  return t(`imports.subjects.${getImportSubject(target)}.count`, { count });
}

export function hasChanges({ newCount, updatedCount, invitationCount }: ImportReport): boolean {
  return newCount + updatedCount + invitationCount > 0;
}

export function countExactDuplicates(report: ImportReport): number {
  return report.duplicateCount - (report.likelyDuplicateCount ?? 0);
}

/** "Moves from 5B to 6B" */
export function formatChange({ field, oldValue, newValue }: ImportChange): string {
  if (newValue === null) {
    return t('imports.changes.removed', { oldValue });
  }
  const context = oldValue === null ? 'added' : undefined;
  return t(`imports.changes.${field}`, { context, oldValue, newValue });
}

export function createFieldDescriber({ section }: ImportTarget): FieldDescriber {
  return field => ({
    label: t(`imports.fields.${field}.label`, { context: section, defaultValue: field }),
    hint: t(`imports.fields.${field}.hint`, { context: section, defaultValue: '' }),
  });
}

export function getRowErrorMessage(
  error: ImportRowError,
  section: ImportTarget['section'],
): string {
  const { code, limit, otherRowNumber } = error;
  return t(`imports.rowErrors.${code}`, {
    defaultValue: getFieldErrorMessage(error),
    context: section,
    limit,
    otherRowNumber,
  });
}
