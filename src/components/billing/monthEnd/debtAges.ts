import type { ColorName } from '../../../config/theme';
import type { DebtAge } from '../../../types/monthEnd';

export const DEBT_AGES: { age: DebtAge; color: ColorName }[] = [
  { age: 'notYetDue', color: 'link' },
  { age: 'upTo30DaysLate', color: 'warning' },
  { age: 'upTo60DaysLate', color: 'danger' },
  { age: 'over60DaysLate', color: 'danger' },
];
