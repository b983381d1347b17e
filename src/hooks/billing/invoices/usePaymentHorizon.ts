import type { Invoice } from '../../../types/billing';
import { useCalendar } from '../../common/useCalendar';
import { useServerConfig } from '../../common/useServerConfig';

type PaymentHorizon = { dayCount: number; isDueLater: (invoice: Invoice) => boolean };

/** Separates the open invoices that are due within `dayCount` days from the later ones. */
export function usePaymentHorizon(): PaymentHorizon {
  const calendar = useCalendar();
  const dayCount = useServerConfig().limits.paymentHorizonDayCount;
  const lastDate = calendar.addDays(calendar.getToday(), dayCount);
  return { dayCount, isDueLater: ({ dueDate }) => dueDate > lastDate };
}
