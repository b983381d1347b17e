import type { ExportColumn } from '../billing/reports/exportFiles.js';
import type { StudentRow } from './offerStudents.repository.js';
import type { OfferStudentStatus } from './offers.schemas.js';

const STATUS_NAMES: Record<OfferStudentStatus, string> = {
  unanswered: 'No answer',
  unpaid: 'Going, not paid',
  paid: 'Going, paid',
  credited: 'Going, credited',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

export const STUDENT_EXPORT_COLUMNS: ExportColumn<StudentRow>[] = [
  { heading: 'Student', getCell: row => row.name },
  { heading: 'Student ID', getCell: row => row.externalId },
  { heading: 'Class', getCell: row => row.className },
  { heading: 'Status', getCell: row => STATUS_NAMES[row.status] },
  { heading: 'Answered by', getCell: row => row.responderName },
  { heading: 'Answered on', kind: 'date', getCell: row => row.respondedOn },
  { heading: 'Invoice', getCell: row => row.invoiceNumber },
  { heading: 'Amount due', kind: 'amount', getCell: row => row.amountDue },
];
