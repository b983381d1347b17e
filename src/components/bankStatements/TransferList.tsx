import type { ReactElement, ReactNode } from 'react';
import { useBankTransfers } from '../../hooks/bankStatements/useBankTransfers';
import { useRefreshInvoices } from '../../hooks/billing/invoices/useRefreshInvoices';
import type { BankTransferFilter } from '../../types/bankStatements';
import { PagedList } from '../common';
import { TransferCard } from './TransferCard';

type TransferListProps = {
  filter: BankTransferFilter;
  header?: ReactNode;
  emptyState: ReactElement;
};

export function TransferList({ filter, header, emptyState }: TransferListProps): React.JSX.Element {
  const transfersQuery = useBankTransfers(filter);
  const refreshInvoices = useRefreshInvoices();

  return (
    <PagedList
      query={transfersQuery}
      onRefresh={refreshInvoices}
      header={header}
      // The list recycles rows. Without the key, a card's open sheet would pass to another transfer.
      renderItem={transfer => <TransferCard key={transfer.id} transfer={transfer} />}
      emptyState={emptyState}
    />
  );
}
