import type { HubTabName, StackParamList, TabParamList } from '../../src/types/navigation';
import type { RequestType } from '../../src/types/requests';
import { BILLING_ROUTE_CASES, STUDENTS } from './billingRouteCases';
import { defineCase, type RouteCase } from './routeCase';

/** "Tabs" is a navigator. The others have a table below, or a test of their own in routes.spec.ts. */
type SeparateRoute =
  | 'Tabs'
  | 'SectionHub'
  | 'RequestForm'
  | 'Welcome'
  | 'CodeEntry'
  | 'UnlockSignIn'
  | 'DisplayName'
  | 'ConfirmEmail'
  | 'DeleteGuestData'
  | 'ImportDetail'
  | 'ImportColumns';

type RouteName = Exclude<keyof StackParamList | keyof TabParamList, SeparateRoute>;

const PROPERTIES = '/properties?section=office';
const AWAITING_DOCUMENTS = '/documents?status=awaiting';

/** A route without a row is a type error. */
const ROUTE_CASES: Record<RouteName, RouteCase> = {
  ...BILLING_ROUTE_CASES,
  Home: defineCase('parent', '/', '€1,431.50'),
  Requests: defineCase('tenant', '/requests', 'Taxi'),
  Chats: defineCase('parent', '/chats', 'Class 5B'),
  Settings: defineCase('student', '/settings', 'Omar Haddad'),
  EditName: defineCase('student', '/settings/name', 'Save'),
  StaffHub: defineCase('manager', '/staff/school', 'Billing'),
  PdfViewer: defineCase('tenant', '/contracts/:id', 'Share', {
    list: '/contracts',
    button: 'Read the contract',
  }),
  RejectedAddresses: defineCase('staff', '/staff/school/rejected-addresses', /^Noor Rahman/),
  Memberships: defineCase('parent', '/memberships', 'Active'),
  ChangeEmail: defineCase('parent', '/settings/email', 'Send codes'),
  SignedInPhones: defineCase('parent', '/settings/phones', 'In use now'),
  DeleteAccount: defineCase('student', '/settings', 'Delete my account', {
    button: 'Delete account',
  }),
  Members: defineCase('staff', '/staff/school/members', 'Emre Arslan'),
  Invitations: defineCase('staff', '/staff/school/invitations', /^Parent of Omar Haddad/),
  NewInvitation: defineCase('staff', '/staff/school/invitations', 'Create invitation', {
    button: 'New invitation',
  }),
  InvitationDetail: defineCase('staff', '/invitations/:id', 'Share', {
    list: '/invitations?section=school',
  }),
  EmailInvitation: defineCase('staff', '/invitations/:id', 'Send email', {
    list: '/invitations?section=school',
    button: /^Email$/,
  }),
  BillingAccounts: defineCase('manager', '/staff/school/accounts', 'Benedikt Vogel'),
  NewBillingAccount: defineCase('manager', '/staff/apartment/accounts', 'Household ID', {
    button: 'New household',
  }),
  BillingAccountDetail: defineCase('manager', '/staff/school/accounts/:id', 'Elena Novak', {
    list: STUDENTS,
  }),
  EditBillingAccount: defineCase('manager', '/staff/school/accounts/:id', 'Save', {
    list: STUDENTS,
    button: 'Edit student',
  }),
  ArchiveAccount: defineCase('manager', '/staff/school/accounts/:id', 'Archive now', {
    list: STUDENTS,
    button: ['More options', /^Archive/],
  }),
  PromoteClasses: defineCase('manager', '/staff/school/classes', 'Mentors move too', {
    button: 'Move classes up',
  }),
  Classes: defineCase('manager', '/staff/school/classes', '5B'),
  NewClass: defineCase('manager', '/staff/school/classes', 'Add class', { button: 'New class' }),
  ClassDetail: defineCase('manager', '/classes/:id', 'Leo Novak', { list: '/classes?search=2A' }),
  EditClass: defineCase('manager', '/classes/:id', 'Save', {
    list: '/classes?search=2A',
    button: 'Edit class',
  }),
  Import: defineCase('manager', '/staff/school/import/invoices', 'Use your spreadsheet'),
  Notifications: defineCase('parent', '/notifications', /Museum trip/),
  NotificationSettings: defineCase('parent', '/settings/notifications', /Invoices/),
  RequestDetail: defineCase('tenant', '/requests/:id', /^[A-Z2-9]{6}$/, {
    list: '/requests?type=car_pass&status=accepted',
  }),
  AddComment: defineCase('tenant', '/requests/:id/comment', 'Send comment', {
    list: '/requests?status=open',
  }),
  AddStaffNote: defineCase('staff', '/requests/:id/note', 'Save note', {
    list: '/requests/queue?section=school&status=new',
  }),
  MarkDuplicate: defineCase('staff', '/requests/:id/duplicate', /Sofia Marin/, {
    list: '/requests/queue?section=apartment&type=problem&status=new',
  }),
  RejectRequest: defineCase('staff', '/requests/:id/reject', /Reason/, {
    list: '/requests/queue?section=school&status=new',
  }),
  RequestQueue: defineCase('staff', '/staff/apartment/requests', /Sofia Marin/),
  RequestStatistics: defineCase('manager', '/staff/apartment/requests/report', /^Done within/),
  PassCheck: defineCase('executor', '/passes/check', /expected today/i),
  MyJobs: defineCase('executor', '/jobs', /Sofia Marin/),
  NewRequest: defineCase('tenant', '/requests/new', 'Car pass'),
  MyReports: defineCase('tenant', '/reports', 'Street lighting'),
  BlockedUsers: defineCase('student', '/settings/blocked', 'Unblock'),
  Inbox: defineCase('staff', '/staff/school/inbox', 'Elena Novak'),
  NewChat: defineCase('mentor', '/chats/new', /^Parent of/),
  ReportedMessages: defineCase('manager', '/staff/school/reported-messages', 'Keep'),
  Thread: defineCase('parent', '/threads/:id', /The bus leaves/, { list: '/threads' }),
  Support: defineCase('student', '/support', 'How can we help?'),
  News: defineCase('parent', '/news', /Science fair/),
  NewsDetail: defineCase('staff', '/news/:id', 'School', { list: '/news?section=school' }),
  ManageNews: defineCase('staff', '/staff/school/news', /Science fair/),
  NewNewsItem: defineCase('staff', '/staff/school/news/new', 'Publish'),
  EditNewsItem: defineCase('staff', '/news/:id/edit', 'Save', { list: '/news' }),
  Reference: defineCase('student', '/reference', 'Emergency numbers'),
  ArticleDetail: defineCase('staff', '/articles/:id', /^Updated/, { list: '/articles' }),
  ManageArticles: defineCase('staff', '/staff/city/articles', 'Emergency numbers'),
  NewArticle: defineCase('staff', '/articles/new', 'Publish'),
  EditArticle: defineCase('staff', '/articles/:id/edit', 'Save', { list: '/articles' }),
  Events: defineCase('student', '/events', /^Today · /),
  SectionEvents: defineCase('office', '/events/sections/office', /^Today · /),
  ManageEvents: defineCase('staff', '/staff/office/events', /^Today · /),
  EventDetail: defineCase('office', '/events/:id', 'Who can come', { list: '/events' }),
  NewEvent: defineCase('staff', '/staff/office/events/new', 'Publish event'),
  EditEvent: defineCase('staff', '/events/:id/edit', 'Save', { list: '/events' }),
  ContractDetail: defineCase('tenant', '/contracts/:id', 'Read the contract', {
    list: '/contracts',
  }),
  ManageContracts: defineCase('manager', '/staff/apartment/contracts', 'Okafor household'),
  NewContract: defineCase('manager', '/staff/apartment/contracts', 'Add contract', {
    button: 'New contract',
  }),
  EditRent: defineCase('manager', '/contracts/:id', 'Add a future change', {
    list: '/contracts?scope=section&section=apartment&search=Marin',
    button: 'Edit rent',
  }),
  RentPeriods: defineCase('tenant', '/contracts/:id', '€980.00', {
    list: '/contracts',
    button: 'All months',
  }),
  EditContract: defineCase('manager', '/contracts/:id', 'Save', {
    list: '/contracts?scope=section&section=office',
    button: 'Edit contract',
  }),
  Properties: defineCase('manager', '/staff/apartment/properties', /Linden Court/),
  PropertyDetail: defineCase('manager', '/staff/office/properties/:id', /m²/, { list: PROPERTIES }),
  NewProperty: defineCase('manager', '/staff/office/properties', /^Area/, {
    button: 'New property',
  }),
  EditProperty: defineCase('manager', '/staff/office/properties/:id', 'Save', {
    list: PROPERTIES,
    button: 'Edit property',
  }),

  FindRoom: defineCase('office', '/rooms/find', /^\d+ seats$/),
  Rooms: defineCase('office', '/rooms', 'Curie'),
  BookRoom: defineCase('office', '/rooms/:id', 'Confirm booking', { list: '/rooms' }),
  MyBookings: defineCase('office', '/bookings', 'Booked'),
  BookingDetail: defineCase('office', '/bookings/:id', 'Room', { list: '/bookings' }),
  BookingResult: defineCase('office', '/bookings/:id/result', 'Done', { list: '/bookings' }),
  ManageRooms: defineCase('manager', '/staff/office/rooms', 'Curie'),
  NewRoom: defineCase('manager', '/rooms/new', 'Add room'),
  RoomBookings: defineCase('manager', '/rooms/:id/bookings', 'Curie', { list: '/rooms' }),
  EditRoom: defineCase('manager', '/rooms/:id/edit', 'Save', { list: '/rooms' }),
  ManageDocuments: defineCase('staff', '/staff/expert/documents', /Mentoring agreement/),
  SendDocument: defineCase('staff', '/staff/expert/documents', 'Send for signing', {
    button: 'Send a document',
  }),
  DocumentDetail: defineCase('expert', '/documents/:id', 'Sign', { list: AWAITING_DOCUMENTS }),
  SignDocument: defineCase('expert', '/documents/:id', /expert@example.com/, {
    list: AWAITING_DOCUMENTS,
    button: /^Sign$/,
  }),
  DeclineDocument: defineCase('expert', '/documents/:id', /Reason/, {
    list: AWAITING_DOCUMENTS,
    button: 'Decline',
  }),
  Experts: defineCase('student', '/experts', /Amara Okafor/),
  ListingDetail: defineCase('student', '/listings/:id', 'Contact', { list: '/listings' }),
  ReportedListings: defineCase('manager', '/staff/expert/reported-listings', '2 reports'),
  NewListing: defineCase('expert', '/listings/new', 'Publish'),
  EditListing: defineCase('expert', '/listings/:id/edit', 'Save', { list: '/listings/own' }),
};

const HUB_TAB_CASES: Record<HubTabName, RouteCase> = {
  services: defineCase('office', '/sections/office/services', 'Meeting rooms'),
  invoices: defineCase('parent', '/sections/school/invoices', 'Spring term'),
  contracts: defineCase('tenant', '/sections/apartment/contracts', 'Parking space P-22'),
  documents: defineCase('expert', '/sections/expert/documents', /Mentoring agreement/),
  listings: defineCase('expert', '/sections/expert/listings', 'New listing'),
  news: defineCase('student', '/sections/school/news', /Science fair/),
  chat: defineCase('parent', '/sections/school/chat', 'Class 5B'),
};

const REQUEST_FORM_CASES: Record<RequestType, RouteCase> = {
  car_pass: defineCase('tenant', '/requests/new/apartment/car_pass', 'Number plate'),
  guest_pass: defineCase('office', '/requests/new/office/guest_pass', 'Request pass'),
  taxi: defineCase('tenant', '/requests/new/apartment/taxi', 'Now'),
  cleaning: defineCase('tenant', '/requests/new/apartment/cleaning', /08:00/),
  problem: defineCase('office', '/requests/new/office/problem', 'Plumbing'),
  certificate: defineCase('parent', '/requests/new/school/certificate', /Transcript/),
  application: defineCase('parent', '/requests/new/school/application', /club/i),
  benefit: defineCase('student', '/requests/new/school/benefit', 'Scholarship'),
  city_problem: defineCase('student', '/requests/new/city/city_problem', 'Street lighting'),
};

function listCases(cases: Record<string, RouteCase>, sharedRoute?: SeparateRoute) {
  return Object.entries(cases).map(([key, routeCase]) => ({
    ...routeCase,
    routeName: sharedRoute ?? key,
    title: sharedRoute ? `${sharedRoute} ${key}` : key,
  }));
}

export const ALL_ROUTE_CASES = [
  ...listCases(ROUTE_CASES),
  ...listCases(HUB_TAB_CASES, 'SectionHub'),
  ...listCases(REQUEST_FORM_CASES, 'RequestForm'),
];
