import type { OfferStudentStatus } from '../../types/offers';
import type { Tone } from '../../types/theme';

export const STUDENT_STATUS_TONES: Record<OfferStudentStatus, Tone> = {
  unanswered: 'warning',
  unpaid: 'info',
  paid: 'success',
  credited: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
};
