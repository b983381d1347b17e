import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import {
  useShareUndeliveredInvoices,
  useUndeliveredInvoiceTotals,
} from '../../../hooks/billing/unjoined/useUnjoinedAccounts';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { BillingSection } from '../../../types/billing';
import { Amount, Button, Card, ListRow, QueryFallback } from '../../common';

const BLOCK_HEIGHTS = [136];

type PrintInvoicesCardProps = { section: BillingSection; accountCount: number };

/** Offers the open invoices of the accounts without a payer as one PDF, or in parts when there are many. */
export function PrintInvoicesCard({
  section,
  accountCount,
}: PrintInvoicesCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const isOnline = useIsOnline();
  const totalsQuery = useUndeliveredInvoiceTotals(section, accountCount);
  const sharePdf = useShareUndeliveredInvoices(section);

  if (!totalsQuery.data) {
    return <QueryFallback query={totalsQuery} blockHeights={BLOCK_HEIGHTS} />;
  }
  const { invoiceCount, amountDue, partCount } = totalsQuery.data;
  if (invoiceCount === 0) {
    return null;
  }

  function renderButton(part: number): React.JSX.Element {
    const isLoading = sharePdf.isPending && sharePdf.variables.part === part;
    return (
      <Button
        key={part}
        variant="secondary"
        icon={Printer}
        label={t('unjoined.print.action', { count: partCount, part })}
        isDisabled={!isOnline || (sharePdf.isPending && !isLoading)}
        isLoading={isLoading}
        onPress={() => sharePdf.mutate({ part, partCount })}
      />
    );
  }

  return (
    <Card>
      <ListRow
        title={t('unjoined.print.title', { count: invoiceCount })}
        subtitle={t('unjoined.print.hint')}
        trailing={<Amount amount={amountDue} currency={currency} variant="button" color="link" />}
      />
      {Array.from({ length: partCount }, (_, index) => renderButton(index + 1))}
    </Card>
  );
}
