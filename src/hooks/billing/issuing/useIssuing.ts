import { issueClassInvoices, issueInvoice } from '../../../services/billing/billingService';
import { getClass } from '../../../services/memberships/classService';
import type { Creation } from '../../../types/api';
import type {
  DuplicateInvoices,
  DuplicatePolicy,
  InvoiceBatch,
  InvoiceDraft,
} from '../../../types/billing';
import type { SchoolClass } from '../../../types/memberships';
import { hasErrorCode } from '../../../utils/apiError';
import { formatInvoiceCount, getBatchTitle } from '../../../utils/billing/invoiceBatches';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useCreateMutation } from '../../common/useCreateMutation';
import { useServerConfig } from '../../common/useServerConfig';
import { INVOICE_RELATED_TOPICS } from '../invoices/useRefreshInvoices';

type ConfirmedDraft = InvoiceDraft & { expectedCount?: number };
type IssueRequest = ConfirmedDraft & { clientId: string };

type IssuingDialogs = {
  confirmClass: (schoolClass: SchoolClass) => Promise<boolean>;
  selectDuplicatePolicy: (duplicates: DuplicateInvoices) => Promise<DuplicatePolicy>;
};

function sendRequest(
  { recipientKind, recipientId, ...content }: IssueRequest,
  duplicatePolicy: DuplicatePolicy,
): Promise<Creation<InvoiceBatch>> {
  return recipientKind === 'class'
    ? issueClassInvoices(recipientId, { ...content, duplicatePolicy })
    : issueInvoice({ ...content, duplicatePolicy, billingAccountId: recipientId });
}

/** The returned function resolves with null when the manager cancels one of the dialogs. */
export function useIssueInvoices({
  confirmClass,
  selectDuplicatePolicy,
}: IssuingDialogs): (draft: InvoiceDraft) => Promise<InvoiceBatch | null> {
  const { currency } = useServerConfig();

  async function sendCheckedRequest(request: IssueRequest): Promise<Creation<InvoiceBatch>> {
    try {
      return await sendRequest(request, 'reject');
    } catch (error) {
      if (hasErrorCode(error, 'invoice_duplicate')) {
        const policy = await selectDuplicatePolicy(error.problem.params as DuplicateInvoices);
        if (policy !== 'reject') {
          return sendRequest(request, policy);
        }
      }
      throw error;
    }
  }

  // Both kinds of recipient share one client id, because the form can switch between them.
  const { mutateAsync } = useCreateMutation<InvoiceBatch, ConfirmedDraft>(
    INVOICE_RELATED_TOPICS,
    sendCheckedRequest,
    {
      describeSaved: batch => ({
        summary: joinDetails(
          getBatchTitle(batch),
          formatInvoiceCount(batch.invoiceCount),
          formatAmount(batch.totalAmount, currency),
        ),
        path:
          batch.kind === 'account'
            ? `invoices/${batch.firstInvoice.id}`
            : `invoice-batches/${batch.id}`,
      }),
    },
  );

  async function confirmDraft(draft: InvoiceDraft): Promise<ConfirmedDraft | null> {
    if (draft.recipientKind === 'account') {
      return draft;
    }
    const schoolClass = await getClass(draft.recipientId);
    const expectedCount = schoolClass.studentCount;
    // An empty class has nothing to confirm, and the server rejects it.
    const isConfirmed = expectedCount === 0 || (await confirmClass(schoolClass));
    return isConfirmed ? { ...draft, expectedCount } : null;
  }

  return async draft => {
    const confirmedDraft = await confirmDraft(draft);
    try {
      return confirmedDraft && (await mutateAsync(confirmedDraft));
    } catch (error) {
      if (hasErrorCode(error, 'invoice_duplicate')) {
        return null;
      }
      throw error;
    }
  };
}
