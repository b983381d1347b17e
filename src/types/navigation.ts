import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Section } from './api';
import type { BillingSection } from './billing';
import type { PaymentDefaults } from './collection';
import type { ThreadAddress } from './chats';
import type { ContractTab } from './contracts';
import type { CodeDelivery } from './documents';
import type { ImportTarget } from './imports';
import type { RequestType } from './requests';

export type ContactKind = 'email' | 'phone';

export type HubTabName =
  'services' | 'invoices' | 'contracts' | 'documents' | 'listings' | 'news' | 'chat';

export type TabParamList = {
  Home: undefined;
  Requests: undefined;
  Chats: undefined;
  Settings: undefined;
};

/** The optional values preselect a tenant and a property. The list filters by the tenant only. */
type ContractContext = {
  section: Section;
  accountId?: string;
  accountName?: string;
  propertyId?: string;
  propertyLabel?: string;
};

/** Route parameters are strings, so that every route can be written as a URL. */
export type StackParamList = {
  Welcome: undefined;
  CodeEntry: { kind: ContactKind; recipient: string; unlockKey?: string };
  UnlockSignIn: { recipient: string; unlockKey?: string };
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditName: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: { email: string; currentRecipient: string };
  SignedInPhones: undefined;
  DeleteAccount: undefined;
  DeleteGuestData: undefined;
  SectionHub: { section: Section; tab?: HubTabName };
  StaffHub: { section: Section };
  PdfViewer: { title: string; subtitle: string; filePath: string };

  // Articles
  Reference: undefined;
  ArticleDetail: { articleId: string };
  ManageArticles: { section: Section };
  NewArticle: undefined;
  EditArticle: { articleId: string };

  // Billing
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  /** `invoiceIds` is separated by commas. */
  BankTransfer: { section: Section; invoiceIds: string };
  Statement: { accountId: string };
  MonthReport: { section: BillingSection; month: string };
  Debtors: { section: BillingSection; month: string };
  UnjoinedAccounts: { section: BillingSection };
  Billing: { section: Section };
  NewInvoice: { section: BillingSection; accountId?: string; accountName?: string };
  Issuer: { section: BillingSection };
  InvoiceBatches: { section: BillingSection };
  InvoiceBatch: { batchId: string };
  BatchInvoices: { section: BillingSection; batchId: string };
  RecordPayment: { invoiceId: string };
  RecordAccountPayment: PaymentDefaults & { accountId: string };
  RecordPayments: PaymentDefaults & { section: BillingSection };
  RecordRefund: { accountId: string };
  ReversePayment: { accountId: string; paymentId: string };
  ReverseRefund: { accountId: string; refundId: string };
  IssueCreditNote: { invoiceId: string; amount?: string; reason?: string };
  ExtendDueDate: { invoiceId: string };
  AccountInvoices: { section: BillingSection; accountId: string };
  VoidInvoice: { invoiceId: string };

  // Chats
  BlockedUsers: undefined;
  Inbox: { section: Section };
  /** `section` selects the inbox to write from. */
  NewChat: { section?: Section } | undefined;
  ReportedMessages: { section: Section };
  /** A thread's id, or the target of one of the user's contacts, whose thread may not exist yet. */
  Thread: ThreadAddress;
  Support: undefined;

  // Contracts
  ContractDetail: { contractId: string };
  ManageContracts: ContractContext & { tab?: ContractTab };
  NewContract: ContractContext;
  EditContract: { contractId: string };
  EditRent: { contractId: string };
  RentPeriods: { contractId: string };
  Properties: { section: Section };
  PropertyDetail: { section: Section; propertyId: string };
  NewProperty: { section: Section };
  EditProperty: { propertyId: string };

  // Documents
  ManageDocuments: { section: Section };
  SendDocument: undefined;
  DocumentDetail: { documentId: string };
  SignDocument: { documentId: string } & CodeDelivery;
  DeclineDocument: { documentId: string };

  // Events
  Events: undefined;
  SectionEvents: { section: Section };
  ManageEvents: { section: Section };
  EventDetail: { eventId: string };
  NewEvent: { section: Section; date?: string };
  EditEvent: { eventId: string };

  // Bank statements
  BankStatements: { section: BillingSection };
  BankStatement: { statementId: string };
  BankTransfers: { section: BillingSection };
  AssignTransfer: { transferId: string };

  // Imports
  Import: ImportTarget;
  ImportDetail: { importId: string };
  ImportColumns: { importId: string };

  // Listings
  Experts: undefined;
  ListingDetail: { listingId: string };
  NewListing: undefined;
  ReportedListings: { section: Section };
  EditListing: { listingId: string };

  // Memberships
  Memberships: undefined;
  Members: { section: Section };
  Invitations: { section: Section };
  RejectedAddresses: { section: Section };
  NewInvitation: { section: Section; accountId?: string; accountName?: string };
  InvitationDetail: { invitationId: string };
  EmailInvitation: { invitationId: string; email: string };
  BillingAccounts: { section: Section };
  NewBillingAccount: { section: Section };
  BillingAccountDetail: { section: Section; accountId: string };
  EditBillingAccount: { section: Section; accountId: string };
  /** `leavingOn` preselects the last day. */
  ArchiveAccount: { accountId: string; leavingOn?: string };
  Classes: { section: Section };
  PromoteClasses: undefined;
  NewClass: undefined;
  ClassDetail: { classId: string };
  EditClass: { classId: string };

  // News
  News: { section?: Section } | undefined;
  NewsDetail: { newsItemId: string };
  ManageNews: { section: Section };
  /** `classId` and `className` start an announcement to that class. */
  NewNewsItem: { section: Section; classId?: string; className?: string };
  EditNewsItem: { newsItemId: string };

  // Notifications
  Notifications: undefined;
  NotificationSettings: undefined;

  // Offers
  /** `accountId` selects one of several siblings. */
  Offer: { offerId: string; accountId?: string };
  ManageOffers: { section: Section };
  ManagedOffer: { offerId: string };
  NewOffer: undefined;
  EditOffer: { offerId: string };
  CancelOffer: { offerId: string };

  // Requests
  RequestDetail: { requestId: string };
  AddComment: { requestId: string };
  AddStaffNote: { requestId: string };
  MarkDuplicate: { requestId: string };
  RejectRequest: { requestId: string };
  RequestQueue: { section: Section };
  RequestStatistics: { section: Section };
  PassCheck: { section?: Section } | undefined;
  MyJobs: undefined;
  NewRequest: undefined;
  /** `draft` is the client id of a failed queue item to edit, and `followUpOf` a report's id. */
  RequestForm: { section: Section; type: RequestType; draft?: string; followUpOf?: string };
  MyReports: undefined;

  // Rooms
  Rooms: undefined;
  FindRoom: undefined;
  /** The timestamps `start` and `end` preselect a range. */
  BookRoom: { roomId: string; start?: string; end?: string };
  MyBookings: undefined;
  BookingDetail: { bookingId: string };
  BookingResult: { bookingId: string };
  ManageRooms: { section: Section };
  NewRoom: undefined;
  RoomBookings: { roomId: string };
  EditRoom: { roomId: string };

  // Schedules
  Schedules: { section: BillingSection };
  NewSchedule: { section: BillingSection };
  ScheduleDetail: { scheduleId: string };
  EditSchedule: { scheduleId: string };
  NewDiscount: { accountId: string };
  EditDiscount: { discountId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
