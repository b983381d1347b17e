import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import {
  getUndeliveredInvoicesPath,
  getUndeliveredInvoiceTotals,
  getUnjoinedTotals,
  inviteUnjoinedAccounts,
  listUnjoinedAccounts,
} from '../../../services/billing/unjoinedAccountService';
import type { BillingSection } from '../../../types/billing';
import type {
  Reinvitation,
  UndeliveredInvoiceTotals,
  UnjoinedAccount,
  UnjoinedTotals,
} from '../../../types/unjoinedAccounts';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { useSaveMutation } from '../../common/useWriteMutations';
import { useShareRemoteFile } from '../../files/useShareRemoteFile';
import { INVITATIONS_TOPIC } from '../../memberships/useRefreshMemberships';
import { INVOICES_TOPIC } from '../invoices/useRefreshInvoices';

export const UNJOINED_TOPICS = [INVITATIONS_TOPIC, INVOICES_TOPIC];

export function useUnjoinedTotals(section: BillingSection): UseQueryResult<UnjoinedTotals> {
  return useQuery({
    queryKey: [INVITATIONS_TOPIC, 'unjoined-totals', section],
    queryFn: () => getUnjoinedTotals(section),
  });
}

export function useUnjoinedAccounts(section: BillingSection): PagedQuery<UnjoinedAccount> {
  return usePagedQuery({
    queryKey: [INVITATIONS_TOPIC, 'unjoined', section],
    fetchPage: cursor => listUnjoinedAccounts({ section, cursor }),
  });
}

/** `accountCount` is in the key, because a family's joining changes the totals but no invoice. */
export function useUndeliveredInvoiceTotals(
  section: BillingSection,
  accountCount: number,
): UseQueryResult<UndeliveredInvoiceTotals> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'undelivered', section, accountCount],
    queryFn: () => getUndeliveredInvoiceTotals(section),
    placeholderData: keepPreviousData,
  });
}

export function useShareUndeliveredInvoices(
  section: BillingSection,
): UseMutationResult<void, Error, { part: number; partCount: number }> {
  const shareFile = useShareRemoteFile();
  return useMutation({
    mutationFn: ({ part, partCount }) =>
      shareFile.mutateAsync({
        path: getUndeliveredInvoicesPath({ section, part }),
        name: `${t('unjoined.print.fileName', { count: partCount, part })}.pdf`,
        mimeType: 'application/pdf',
      }),
  });
}

export function useInviteAgain(
  section: BillingSection,
): UseMutationResult<Reinvitation, Error, void> {
  return useSaveMutation([INVITATIONS_TOPIC], () => inviteUnjoinedAccounts(section));
}
