import type { UseMutationResult } from '@tanstack/react-query';
import { issueClassInvoices, issueInvoice } from '../../services/api/billingService';
import { getClass } from '../../services/api/classService';
import type { InvoiceDraft, IssuedInvoices } from '../../types/billing';
import type { InvoiceDetail } from '../../types/invoices';
import type { SchoolClass } from '../../types/memberships';
import { useClientId } from '../common/useClientId';
import { useSaveMutation } from '../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS } from '../invoices/useRefreshInvoices';

type AccountDraft = InvoiceDraft & { billingAccountId: string };
type ClassDraft = InvoiceDraft & { classId: string };

export function useIssueInvoice(): UseMutationResult<InvoiceDetail, Error, AccountDraft> {
  const clientId = useClientId();
  return useSaveMutation(INVOICE_RELATED_TOPICS, draft => issueInvoice({ ...draft, clientId }));
}

/** Passes the class's current size to `confirmClass`. The result is null when that is declined. */
export function useIssueClassInvoices(
  confirmClass: (schoolClass: SchoolClass) => Promise<boolean>,
): UseMutationResult<IssuedInvoices | null, Error, ClassDraft> {
  const clientId = useClientId();

  async function confirmAndIssue({
    classId,
    ...draft
  }: ClassDraft): Promise<IssuedInvoices | null> {
    const schoolClass = await getClass(classId);
    const expectedCount = schoolClass.studentCount;
    // An empty class has nothing to confirm, and the server refuses it.
    if (expectedCount > 0 && !(await confirmClass(schoolClass))) {
      return null;
    }
    return issueClassInvoices(classId, { ...draft, clientId, expectedCount });
  }

  return useSaveMutation(INVOICE_RELATED_TOPICS, confirmAndIssue);
}
