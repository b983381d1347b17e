import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Schemas } from '../../types/api';
import { MINUTE_MS } from '../../utils/dates';

/** Returns the fields that a record of the previous version lacks. */
type AddFields = (record: never) => object;

const PREVIOUS_VERSION = '0.1.0';
const MIGRATED_VERSION = '0.2.0';
const CHECKOUT_LIFETIME_MS = 30 * MINUTE_MS;

const ADDED_LIMITS = {
  announcementClassMaxCount: 100,
  billingAddressMaxLength: 300,
  bookingMaxWeekCount: 52,
  classPromotionMaxCount: 1000,
  contractEndNoticeDayCount: 60,
  defaultLeadDayCount: 14,
  discountMaxCount: 20,
  freeTimeSearchDayCount: 14,
  issuerFooterMaxLength: 500,
  issuerNameMaxLength: 120,
  listingTakedownReasonMaxLength: 500,
  measuredLineMaxDecimalCount: 6,
  measuredLineMaxQuantity: 999_999_999,
  measuredLineUnitMaxLength: 12,
  offerClassMaxCount: 100,
  offerDescriptionMaxLength: 2000,
  offerMaxDaysAhead: 365,
  offerStudentMaxCount: 2000,
  paymentHorizonDayCount: 30,
  rentChangeMaxCount: 50,
  scheduleDueDateMaxCount: 60,
  scheduleMaxLeadDayCount: 90,
  scheduleRecipientMaxCount: 1000,
  signingCertificateWarningDays: 30,
  taxIdMaxLength: 40,
};

/** An invoice could only be paid in full, and its number served as a transfer's reference. */
function addInvoiceFields({ status, amount, number }: Schemas['Invoice']): object {
  return {
    amountDue: status === 'paid' || status === 'void' ? '0.00' : amount,
    creditedAmount: '0.00',
    transferReference: number,
    accountTransferReference: number,
  };
}

function addInvoiceDetailFields(invoice: Schemas['InvoiceDetail']): object {
  const { amount, history, openPayment, paidAt, paidBy, paymentRef } = invoice;
  const paymentEvent = history.find(event => paymentRef && event.paymentRef === paymentRef);
  const payment = paymentEvent && {
    id: paymentEvent.paymentId,
    amount,
    method: paymentEvent.paymentMethod,
    paidOn: paidAt?.slice(0, 10),
    payerName: paidBy,
    reference: paymentRef,
  };
  const expiresAt = new Date(Date.now() + CHECKOUT_LIFETIME_MS).toISOString();
  return {
    openPayment: openPayment && { ...openPayment, amount, otherInvoices: [], expiresAt },
    payments: payment ? [payment] : [],
    creditNotes: [],
    extensions: [],
    isVoidable: false,
    refundDueAmount: '0.00',
    allowsPartPayments: false,
  };
}

function addTotalsFields(totals: Schemas['InvoiceTotals']): object {
  return {
    dueSoonAmount: totals.outstandingAmount,
    dueSoonCount: totals.outstandingCount,
    dueLaterAmount: '0.00',
    dueLaterCount: 0,
  };
}

/** The due time is unknown, and a fulfilled request shows none. */
function addRequestFields({ createdAt }: Schemas['Request']): object {
  const flags = { isUrgent: false, isDuplicate: false, isFollowUp: false };
  return { ...flags, dueAt: createdAt, fulfilledAt: createdAt };
}

/** Only a page of messages changes. It lists the newest first. */
function addPageFields({ items }: { items: object[] }): object {
  if (!items.every(item => 'readBy' in item)) {
    return {};
  }
  return {
    items: items.map((message, index) => ({ ...message, sequenceNumber: items.length - index })),
    firstUnreadSequenceNumber: null,
  };
}

/** Each key is a field that identifies its kind of record. */
const ADDITIONS_BY_FIELD: Record<string, AddFields> = {
  assigneeName: addRequestFields,
  assigneePosition: () => ({ notes: [], links: [] }),
  canSend: () => ({ isContactBlocked: false, isFormerMentor: false }),
  collectedAmount: () => ({ creditedAmount: '0.00' }),
  contactEmails: () => ({
    billingAddress: null,
    taxId: null,
    leavingOn: null,
    isArchived: false,
    version: 1,
  }),
  field: () => ({ takenDownAt: null, takedownReason: null, version: 1 }),
  hasActiveContract: () => ({ rentedFrom: null, version: 1 }),
  history: addInvoiceDetailFields,
  inProgressCount: () => ({ lateCount: 0 }),
  inviterName: () => ({ canViewBilling: true }),
  isRejected: () => ({ isAccountArchived: false, canViewBilling: true }),
  items: addPageFields,
  landlordName: () => ({ rent: null, lastRentDate: null, pdfUploadUrl: '', version: 1 }),
  limits: ({ limits }: Schemas['Config']) => ({
    limits: { ...ADDED_LIMITS, ...limits },
    privacyPolicyUrl: null,
    termsUrl: null,
  }),
  openFrom: () => ({ version: 1 }),
  outstandingAmount: addTotalsFields,
  place: () => ({ version: 1 }),
  publishedAt: () => ({ classNames: [], isAuthor: false, version: 1 }),
  remainingLockSeconds: () => ({ certificateExpiresAt: null }),
  roomCapacity: () => ({ seriesId: null }),
  signatureUrl: () => ({ signedPdfUrl: null, withdrawalReason: null }),
  studentCount: () => ({ version: 1 }),
  tileCounts: () => ({ categoryCounts: [] }),
  topic: () => ({ version: 1 }),
  validTo: () => ({ checkedInAt: null }),
  voidReason: addInvoiceFields,
};

function migrateValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(migrateValue);
  }
  const record = Object.fromEntries(
    Object.entries(value).map(([name, fieldValue]) => [name, migrateValue(fieldValue)]),
  );
  const additions = Object.keys(record).map(name => ADDITIONS_BY_FIELD[name]?.(record as never));
  return Object.assign(record, ...additions);
}

function migrateKey(queryKey: QueryKey): QueryKey {
  const [topic, kind, filter, month] = queryKey;
  if (topic === 'contracts' && kind === 'list') {
    return [topic, kind, (filter as { scope?: string }).scope ?? 'own', filter];
  }
  return topic === 'events' && filter === 'month' ? [topic, kind, filter, { month }] : queryKey;
}

/** Migrates the previous version's cache, so that an updated app opens offline. Online, it is refetched. */
export function deserializeQueryCache(serializedClient: string): PersistedClient {
  const client = JSON.parse(serializedClient) as PersistedClient;
  if (client.buster !== PREVIOUS_VERSION) {
    return client;
  }
  const queries = client.clientState.queries.map(query => ({
    ...query,
    queryKey: migrateKey(query.queryKey),
    queryHash: hashKey(migrateKey(query.queryKey)),
    state: { ...query.state, data: migrateValue(query.state.data), isInvalidated: true },
  }));
  return { ...client, buster: MIGRATED_VERSION, clientState: { ...client.clientState, queries } };
}
