import type { QueryKey } from '@tanstack/react-query';
import {
  getOffer,
  getOfferExportPath,
  listOffers,
  listOfferStudents,
} from '../../services/offers/offerService';
import type { Offer, OfferStudent, OfferStudentFilter, OpenOffer } from '../../types/offers';
import { createOfferStudentFilter } from '../../utils/offers/listFilters';
import { INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { useExport, type Export } from '../billing/reports/useExport';
import { useCalendar } from '../common/useCalendar';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useCachedHome } from '../home/useHome';

// A student's status follows their invoice, so offers share the topic of invoices.

export function getOfferQueryKey({ id }: Pick<Offer, 'id'>): QueryKey {
  return [INVOICES_TOPIC, 'offer', id];
}

export function useOffers(): PagedQuery<Offer> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'offers'],
    fetchPage: cursor => listOffers({ cursor }),
  });
}

export function useOffer(offerId: string): ListedRecordQuery<Offer> {
  return useListedRecord({
    id: offerId,
    queryKey: getOfferQueryKey({ id: offerId }),
    fetchRecord: getOffer,
  });
}

export function useOfferStudents(
  offerId: string,
  filter: OfferStudentFilter,
): PagedQuery<OfferStudent> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'offer-students', offerId, filter],
    fetchPage: cursor => listOfferStudents(offerId, { ...filter, cursor }),
    offlineList: createOfferStudentFilter(filter),
    isPersisted: !filter.search,
  });
}

export function useOfferExport(offerId: string, baseName: string): Export {
  return useExport(baseName, format => getOfferExportPath(offerId, format));
}

/** Reads Home's response, and omits the offers that midnight has closed since. */
export function useOpenOffers(): OpenOffer[] {
  const today = useCalendar().getToday();
  return useCachedHome()?.openOffers?.filter(offer => offer.deadline >= today) ?? [];
}
