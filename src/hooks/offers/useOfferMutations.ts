import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelOffer,
  createOffer,
  getOffer,
  respondToOffer,
  sendOfferReminders,
  updateOffer,
} from '../../services/offers/offerService';
import type {
  Offer,
  OfferCancellation,
  OfferFields,
  OfferResponse,
  SentOfferReminders,
} from '../../types/offers';
import { formatAmount } from '../../utils/money';
import { formatClassNames } from '../../utils/offers/offers';
import { joinDetails } from '../../utils/text';
import { INVOICE_RELATED_TOPICS, INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useServerConfig } from '../common/useServerConfig';
import { useSaveMutation, type SaveOptions } from '../common/useWriteMutations';
import { getOfferQueryKey } from './useOffers';

const SAVE_OPTIONS = { getResultKey: getOfferQueryKey };

export function useCreateOffer(): UseMutationResult<Offer, Error, OfferFields> {
  const { currency } = useServerConfig();
  return useCreateMutation<Offer, OfferFields>(INVOICE_RELATED_TOPICS, createOffer, {
    ...SAVE_OPTIONS,
    describeSaved: ({ id, title, price }) => ({
      summary: joinDetails(title, formatAmount(price, currency)),
      path: `offers/${id}/students`,
    }),
    correctSaved: ({ id, version }, fields) => updateOffer(id, { ...fields, version }),
  });
}

export function useOfferEditor(offerId: string): RecordEditor<Offer, OfferFields> {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  return useRecordEditor<Offer, OfferFields>({
    ...SAVE_OPTIONS,
    id: offerId,
    topics: INVOICE_RELATED_TOPICS,
    fetchRecord: getOffer,
    updateRecord: updateOffer,
    getFields: offer => ({ ...offer, classIds: offer.classes.map(({ id }) => id).sort() }),
    describeFields: offer => [
      { label: t('offers.form.title'), value: offer.title },
      { label: t('offers.form.description'), value: offer.description },
      { label: t('offers.classes'), value: formatClassNames(offer) },
      { label: t('offers.price'), value: formatAmount(offer.price, currency) },
      { label: t('offers.deadline'), value: calendar.formatDate(offer.deadline) },
      { label: t('offers.form.capacity'), value: offer.capacity?.toString() ?? null },
    ],
  });
}

export function useRespondToOffer(
  offerId: string,
  options?: SaveOptions<Offer>,
): UseMutationResult<Offer, Error, OfferResponse> {
  return useSaveMutation(
    INVOICE_RELATED_TOPICS,
    (response: OfferResponse) => respondToOffer(offerId, response),
    { ...SAVE_OPTIONS, ...options },
  );
}

/**
 * Signs a student up at the displayed price. `payInvoice` gets the invoice's id, unless the
 * account's credit or another member has already paid it.
 */
export function useSignUp(
  offer: Offer,
  billingAccountId: string,
  payInvoice: (invoiceId: string) => unknown,
): UseMutationResult<Offer, Error, void> {
  async function signUp(): Promise<Offer> {
    const savedOffer = await respondToOffer(offer.id, {
      action: 'accept',
      billingAccountId,
      expectedPrice: offer.price,
    });
    const student = savedOffer.ownStudents.find(
      candidate => candidate.billingAccountId === billingAccountId,
    );
    if (student?.status === 'unpaid' && student.invoiceId) {
      await payInvoice(student.invoiceId);
    }
    return savedOffer;
  }

  return useSaveMutation(INVOICE_RELATED_TOPICS, signUp, {
    ...SAVE_OPTIONS,
    showsErrorToast: true,
  });
}

export function useSendOfferReminders(
  offerId: string,
): UseMutationResult<SentOfferReminders, Error, void> {
  return useSaveMutation([INVOICES_TOPIC], () => sendOfferReminders(offerId));
}

export function useCancelOffer(
  offerId: string,
): UseMutationResult<Offer, Error, OfferCancellation> {
  return useSaveMutation(
    INVOICE_RELATED_TOPICS,
    (body: OfferCancellation) => cancelOffer(offerId, body),
    SAVE_OPTIONS,
  );
}
