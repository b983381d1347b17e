import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { issueClassInvoices, issueInvoice } from '../../services/api/billingService';
import { getClass } from '../../services/api/classService';
import type { InvoiceDraft, IssuedInvoices } from '../../types/billing';
import type { InvoiceDetail } from '../../types/invoices';
import type { SchoolClass } from '../../types/memberships';
import { createClientId } from '../../utils/clientId';
import { useInvoiceMutation } from '../invoices/useInvoiceMutation';

type AccountDraft = InvoiceDraft & { billingAccountId: string };
type ClassDraft = InvoiceDraft & { classId: string };

// Each hook keeps one clientId while its form is open, so a retry after a lost response issues nothing.

export function useIssueInvoice(): UseMutationResult<InvoiceDetail, Error, AccountDraft> {
  const [clientId] = useState(createClientId);
  return useInvoiceMutation(draft => issueInvoice({ ...draft, clientId }), {
    showsErrorToast: false,
  });
}

/** Passes the class's current size to `confirmClass`. The result is null when that is declined. */
export function useIssueClassInvoices(
  confirmClass: (schoolClass: SchoolClass) => Promise<boolean>,
): UseMutationResult<IssuedInvoices | null, Error, ClassDraft> {
  const [clientId] = useState(createClientId);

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

  return useInvoiceMutation(confirmAndIssue, { showsErrorToast: false });
}
