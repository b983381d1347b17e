import { useInvoicePrefetch } from '../hooks/billing/invoices/useCachedInvoices';
import { useIssuerPrefetch } from '../hooks/billing/issuers/useIssuer';
import { usePublicRefresh } from '../hooks/common/usePublicRefresh';
import { useServerConfigQuery } from '../hooks/common/useServerConfig';
import { useOwnContracts } from '../hooks/contracts/useContracts';
import { useReminderSync } from '../hooks/events/useReminderSync';
import { useOfflineAccessCheck } from '../hooks/files/useOfflineAccessCheck';
import { useIsHomeFetched } from '../hooks/home/useHome';
import { usePassPrefetch } from '../hooks/requests/usePasses';

function UserSync(): null {
  useServerConfigQuery({ refetchOnMount: true });
  useInvoicePrefetch();
  useIssuerPrefetch();
  useOwnContracts();
  usePassPrefetch();
  useReminderSync();
  useOfflineAccessCheck();
  return null;
}

/** Refreshes the stored data that Home does not show, once Home's own request has finished. */
export function UserBackgroundSync(): React.JSX.Element | null {
  return useIsHomeFetched() ? <UserSync /> : null;
}

/** A guest's Home makes no request, so nothing is deferred. */
export function GuestBackgroundSync(): null {
  useReminderSync();
  usePublicRefresh();
  return null;
}
