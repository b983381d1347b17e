const id = '00000000-0000-4000-8000-000000000000';
const date = '2027-01-08';
const timestamp = '2027-01-08T09:00:00.000Z';

const BY_CREATION = [{ createdAt: timestamp, id }];
const BY_NAME = [{ name: 'Linden', id }];
const BY_START = [{ start: timestamp, id }];
const INVOICE_CURSORS = [
  { group: 'open', dueDate: date, id },
  { group: 'closed', closedAt: timestamp, id },
];
const GATE_CURSORS = [{ isCheckedIn: false, validFrom: timestamp, visitor: 'AB123', id }];
const REQUEST_CURSORS = [{ createdAt: timestamp, number: 1 }];
const THREAD_CURSORS = [{ lastMessageAt: timestamp, id }];

/** The content of each kind of cursor that a paged operation accepts, by operationId. */
export const VALID_CURSORS = {
  listAccountEntries: [{ effectiveOn: date, id: '1' }],
  listArticles: [{ rank: 0, topic: 'Transport', title: 'Parking', id }],
  listAssignees: BY_NAME,
  listBankStatements: BY_CREATION,
  listBankTransfers: [{ bookedOn: date, id }],
  listBillingAccounts: BY_NAME,
  listBillingSchedules: BY_CREATION,
  listBlockedUsers: [{ blockedAt: timestamp, id }],
  listBookings: BY_START,
  listClasses: BY_NAME,
  listContracts: [{ lastActiveDate: date, id }],
  listDebtors: [{ amount: '85.00', id }],
  listDocumentRecipients: BY_NAME,
  listDocuments: [{ isAwaiting: true, createdAt: timestamp, id }],
  listEvents: BY_START,
  listFreeRooms: [{ capacity: 8, name: 'Linden' }],
  listImports: BY_CREATION,
  listInbox: THREAD_CURSORS,
  listInvitations: [{ expiresAt: timestamp, id }],
  listInvoiceBatches: BY_CREATION,
  listInvoices: INVOICE_CURSORS,
  listJobs: REQUEST_CURSORS,
  listListings: BY_CREATION,
  listMembers: BY_CREATION,
  listMessages: [{ sequenceNumber: 1 }],
  listNews: [{ publishedAt: timestamp, id }],
  listNotifications: [{ sequenceNumber: '1' }],
  listOfferStudents: BY_NAME,
  listOffers: [{ deadline: date, id }],
  listOwnListings: BY_CREATION,
  listExpectedPasses: GATE_CURSORS,
  searchPasses: GATE_CURSORS,
  listPasses: [{ validTo: timestamp, id }],
  listProperties: [{ label: 'Linden Court', id }],
  listRentPeriods: [{ month: '2027-01' }],
  listReportedListings: BY_CREATION,
  listRejectedAddresses: [{ email: 'ana@example.org' }],
  listReportedMessages: [{ reportedAt: timestamp, id }],
  listRequestQueue: REQUEST_CURSORS,
  listRequests: REQUEST_CURSORS,
  listRoomBookings: BY_START,
  listRooms: [{ name: 'Linden' }],
  listSectionInvoices: INVOICE_CURSORS,
  listSessions: [{ isCurrent: true, lastUsedAt: timestamp, id }],
  listThreadRecipients: BY_NAME,
  listThreads: THREAD_CURSORS,
  listUnjoinedAccounts: BY_NAME,
};

export function encodeCursor(content) {
  return Buffer.from(JSON.stringify(content)).toString('base64url');
}
