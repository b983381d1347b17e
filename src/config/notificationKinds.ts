import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Play from 'lucide-react-native/icons/play';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import X from 'lucide-react-native/icons/x';
import type { Section } from '../types/api';
import type { Tone } from '../types/theme';
import { getInvoiceListPath } from '../utils/billing/invoices';
import { DOCUMENT_APPEARANCE } from './documentStatuses';

/** Returns the link path of the screen that shows the record. */
type GetPath = (notification: { refId: string; section: Section }) => string;

/** A kind's headline is the translation `notificationKinds.{kind}`. */
export type NotificationKind = { icon: LucideIcon; tone: Tone; getPath: GetPath };

const getBillingPath: GetPath = ({ section }) => `staff/${section}/billing`;
const getContractPath: GetPath = ({ refId }) => `contracts/${refId}`;
const getDocumentPath: GetPath = ({ refId }) => `documents/${refId}`;
const getDocumentsPath: GetPath = () => 'staff/expert/documents';
const getInvoicePath: GetPath = ({ refId }) => `invoices/${refId}`;
const getInvoicesPath: GetPath = ({ section }) => getInvoiceListPath(section);
const getListingPath: GetPath = ({ refId }) => `listings/${refId}`;
const getMembershipsPath: GetPath = () => 'memberships';
const getNewsPath: GetPath = ({ refId }) => `news/${refId}`;
const getOfferPath: GetPath = ({ refId }) => `offers/${refId}`;
const getRequestPath: GetPath = ({ refId }) => `requests/${refId}`;
const getSchedulePath: GetPath = ({ refId }) => `billing-schedules/${refId}`;
const getStatementPath: GetPath = ({ refId }) => `statements/${refId}`;
const getThreadPath: GetPath = ({ refId }) => `threads/${refId}`;

export const NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  // A kind that starts with "invoices" covers several invoices, so it opens a list.
  // One that starts with "account" concerns no invoice, so it opens the statement.
  invoice_issued: { icon: ReceiptText, tone: 'info', getPath: getInvoicePath },
  invoices_issued: { icon: ReceiptText, tone: 'info', getPath: getInvoicesPath },
  invoice_paid: { icon: Check, tone: 'success', getPath: getInvoicePath },
  invoices_paid: { icon: Check, tone: 'success', getPath: getInvoicesPath },
  account_paid: { icon: Check, tone: 'success', getPath: getStatementPath },
  invoice_declined: { icon: X, tone: 'danger', getPath: getInvoicePath },
  invoices_declined: { icon: X, tone: 'danger', getPath: getInvoicesPath },
  invoice_payment_expired: { icon: Clock, tone: 'warning', getPath: getInvoicePath },
  invoices_payment_expired: { icon: Clock, tone: 'warning', getPath: getInvoicesPath },
  invoice_payment_cancelled: { icon: X, tone: 'neutral', getPath: getInvoicePath },
  invoices_payment_cancelled: { icon: X, tone: 'neutral', getPath: getInvoicesPath },
  invoice_overpaid: { icon: Undo2, tone: 'warning', getPath: getInvoicePath },
  invoices_overpaid: { icon: Undo2, tone: 'warning', getPath: getInvoicesPath },
  invoice_payment_review: { icon: Flag, tone: 'warning', getPath: getInvoicePath },
  // Each invoice of the payment shows the whole review.
  invoices_payment_review: { icon: Flag, tone: 'warning', getPath: getInvoicePath },
  invoice_due_soon: { icon: BellRing, tone: 'warning', getPath: getInvoicePath },
  invoices_due_soon: { icon: BellRing, tone: 'warning', getPath: getInvoicesPath },
  invoice_overdue: { icon: BellRing, tone: 'danger', getPath: getInvoicePath },
  invoices_overdue: { icon: BellRing, tone: 'danger', getPath: getInvoicesPath },
  invoice_refund_due: { icon: Undo2, tone: 'warning', getPath: getInvoicePath },
  invoices_refund_due: { icon: Undo2, tone: 'warning', getPath: getBillingPath },
  invoice_refunded: { icon: Undo2, tone: 'success', getPath: getInvoicePath },
  invoices_refunded: { icon: Undo2, tone: 'success', getPath: getInvoicesPath },
  account_refunded: { icon: Undo2, tone: 'success', getPath: getStatementPath },
  invoice_reversed: { icon: Undo2, tone: 'warning', getPath: getInvoicePath },
  invoices_reversed: { icon: Undo2, tone: 'warning', getPath: getInvoicesPath },
  account_reversed: { icon: Undo2, tone: 'warning', getPath: getStatementPath },
  invoice_refund_reversed: { icon: Undo2, tone: 'warning', getPath: getInvoicePath },
  invoices_refund_reversed: { icon: Undo2, tone: 'warning', getPath: getInvoicesPath },
  account_refund_reversed: { icon: Undo2, tone: 'warning', getPath: getStatementPath },
  invoice_kept_as_credit: { icon: Check, tone: 'info', getPath: getInvoicePath },
  invoices_kept_as_credit: { icon: Check, tone: 'info', getPath: getInvoicesPath },
  account_kept_as_credit: { icon: Check, tone: 'info', getPath: getStatementPath },
  invoice_credited: { icon: FileMinus, tone: 'success', getPath: getInvoicePath },
  invoices_credited: { icon: FileMinus, tone: 'success', getPath: getInvoicesPath },
  invoice_extended: { icon: CalendarClock, tone: 'info', getPath: getInvoicePath },
  invoice_voided: { icon: Ban, tone: 'neutral', getPath: getInvoicePath },
  invoices_voided: { icon: Ban, tone: 'neutral', getPath: getInvoicesPath },

  membership_requested: {
    icon: Clock,
    tone: 'warning',
    getPath: ({ section }) => `staff/${section}/members`,
  },
  membership_approved: { icon: UserRoundCheck, tone: 'success', getPath: getMembershipsPath },
  membership_rejected: { icon: UserRoundX, tone: 'danger', getPath: getMembershipsPath },
  membership_revoked: { icon: Ban, tone: 'neutral', getPath: getMembershipsPath },
  membership_archived: { icon: UserRoundX, tone: 'neutral', getPath: getMembershipsPath },
  membership_restored: { icon: UserRoundCheck, tone: 'success', getPath: getMembershipsPath },
  member_joined: { icon: UserRoundPlus, tone: 'info', getPath: getMembershipsPath },

  request_submitted: { icon: ClipboardList, tone: 'info', getPath: getRequestPath },
  request_accepted: { icon: Check, tone: 'info', getPath: getRequestPath },
  request_started: { icon: Play, tone: 'warning', getPath: getRequestPath },
  request_completed: { icon: Check, tone: 'success', getPath: getRequestPath },
  request_rejected: { icon: X, tone: 'danger', getPath: getRequestPath },
  request_cancelled: { icon: Ban, tone: 'neutral', getPath: getRequestPath },
  request_assigned: { icon: UserRoundCheck, tone: 'info', getPath: getRequestPath },
  request_unassigned: { icon: UserRoundX, tone: 'warning', getPath: getRequestPath },
  request_commented: { icon: MessageCircle, tone: 'info', getPath: getRequestPath },
  request_attached: { icon: FileText, tone: 'success', getPath: getRequestPath },
  request_attachment_removed: { icon: Undo2, tone: 'neutral', getPath: getRequestPath },
  request_closed: { icon: Ban, tone: 'neutral', getPath: getRequestPath },
  request_deleted: {
    icon: Ban,
    tone: 'neutral',
    getPath: ({ section }) => `staff/${section}/requests`,
  },
  request_expired: { icon: TicketX, tone: 'neutral', getPath: getRequestPath },
  request_pass_issued: { icon: Ticket, tone: 'success', getPath: getRequestPath },
  request_pass_revoked: { icon: TicketX, tone: 'danger', getPath: getRequestPath },
  request_checked_in: { icon: UserRoundCheck, tone: 'success', getPath: getRequestPath },
  request_note_added: { icon: Lock, tone: 'warning', getPath: getRequestPath },
  request_marked_duplicate: { icon: Check, tone: 'info', getPath: getRequestPath },
  request_unmarked_duplicate: { icon: Undo2, tone: 'warning', getPath: getRequestPath },
  job_urgent: { icon: TriangleAlert, tone: 'danger', getPath: getRequestPath },
  job_assigned: { icon: ClipboardCheck, tone: 'warning', getPath: getRequestPath },
  // A former assignee can no longer open the request.
  job_unassigned: { icon: UserRoundX, tone: 'neutral', getPath: () => 'jobs' },
  job_deleted: { icon: Ban, tone: 'neutral', getPath: () => 'jobs' },

  message_received: { icon: MessageCircle, tone: 'info', getPath: getThreadPath },
  class_message_received: { icon: MessagesSquare, tone: 'info', getPath: getThreadPath },
  message_reported: {
    icon: Flag,
    tone: 'warning',
    getPath: ({ section }) => `staff/${section}/reported-messages`,
  },

  announcement_published: { icon: Megaphone, tone: 'warning', getPath: getNewsPath },
  announcement_reminder: { icon: BellRing, tone: 'warning', getPath: getNewsPath },

  offer_published: { icon: Ticket, tone: 'warning', getPath: getOfferPath },
  offer_reminder: { icon: BellRing, tone: 'warning', getPath: getOfferPath },
  offer_cancelled: { icon: TicketX, tone: 'danger', getPath: getOfferPath },
  booking_cancelled: {
    icon: CalendarX,
    tone: 'danger',
    getPath: ({ refId }) => `bookings/${refId}`,
  },

  listing_reported: {
    icon: Flag,
    tone: 'warning',
    getPath: () => 'staff/expert/reported-listings',
  },
  listing_taken_down: { icon: Ban, tone: 'danger', getPath: getListingPath },
  listing_reinstated: { icon: Check, tone: 'success', getPath: getListingPath },

  document_awaiting: { ...DOCUMENT_APPEARANCE.awaiting, getPath: getDocumentPath },
  document_signed: { ...DOCUMENT_APPEARANCE.signed, getPath: getDocumentPath },
  document_declined: { ...DOCUMENT_APPEARANCE.declined, getPath: getDocumentPath },
  document_withdrawn: { ...DOCUMENT_APPEARANCE.withdrawn, getPath: getDocumentPath },
  document_expert_left: { icon: UserRoundX, tone: 'warning', getPath: getDocumentPath },
  certificate_expiring: { icon: TriangleAlert, tone: 'warning', getPath: getDocumentsPath },
  certificate_expired: { icon: TriangleAlert, tone: 'danger', getPath: getDocumentsPath },

  schedule_run_upcoming: { icon: Repeat, tone: 'info', getPath: getSchedulePath },
  schedule_run_failed: { icon: TriangleAlert, tone: 'danger', getPath: getSchedulePath },
  rent_run_upcoming: {
    icon: Repeat,
    tone: 'info',
    getPath: ({ section }) => `staff/${section}/contracts`,
  },
  rent_run_failed: { icon: TriangleAlert, tone: 'danger', getPath: getBillingPath },

  contract_added: { icon: FileText, tone: 'info', getPath: getContractPath },
  contract_dates_changed: { icon: FileText, tone: 'warning', getPath: getContractPath },
  contract_ended: { icon: FileText, tone: 'neutral', getPath: getContractPath },
  contract_ending: { icon: CalendarClock, tone: 'warning', getPath: getContractPath },
  contracts_ending: {
    icon: CalendarClock,
    tone: 'warning',
    getPath: ({ section }) => `staff/${section}/contracts?tab=ending`,
  },
  last_contract_ended: { icon: FileText, tone: 'neutral', getPath: getContractPath },
  contract_rent_added: { icon: Repeat, tone: 'info', getPath: getContractPath },
  contract_rent_changed: { icon: Repeat, tone: 'warning', getPath: getContractPath },
  contract_rent_stopped: { icon: Repeat, tone: 'neutral', getPath: getContractPath },
  contract_reopened: { icon: FileText, tone: 'success', getPath: getContractPath },
  contract_pdf_replaced: { icon: FileText, tone: 'info', getPath: getContractPath },
};
