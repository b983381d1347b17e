import { t } from 'i18next';
import type { SchoolClass } from '../../types/memberships';
import { joinDetails } from '../text';

/** "24 students · Ingrid Larsen" */
export function describeClass({ studentCount, mentorName }: SchoolClass): string {
  return joinDetails(
    t('classes.studentCount', { count: studentCount }),
    mentorName ?? t('classes.noMentor'),
  );
}
