import { useTranslation } from 'react-i18next';
import type { InvoiceFilter, InvoiceTotals } from '../../../types/billing';
import type { OwnAccount } from '../../../utils/memberships/memberships';
import { appendCount } from '../../../utils/text';
import { ChipGroup } from '../../common';

type InvoiceFiltersProps = {
  filter: InvoiceFilter;
  totals: InvoiceTotals | undefined;
  accounts: OwnAccount[];
  onChange: (filter: InvoiceFilter) => void;
};

export function InvoiceFilters({
  filter,
  totals,
  accounts,
  onChange,
}: InvoiceFiltersProps): React.JSX.Element {
  const { t } = useTranslation();
  const unpaidCount = totals && totals.outstandingCount - totals.overdueCount;

  return (
    <>
      <ChipGroup
        label={t('invoices.filterByStatus')}
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'unpaid', label: appendCount(t('invoices.status.unpaid'), unpaidCount) },
          {
            value: 'overdue',
            label: appendCount(t('invoices.status.overdue'), totals?.overdueCount),
          },
          { value: 'paid', label: t('invoices.status.paid') },
        ]}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      {accounts.length > 1 && (
        <ChipGroup
          label={t('invoices.filterByAccount')}
          options={[
            {
              value: undefined,
              label: t(
                filter.section === 'school' ? 'invoices.allChildren' : 'invoices.allAccounts',
              ),
            },
            ...accounts.map(account => ({ value: account.id, label: account.shortName })),
          ]}
          value={filter.billingAccountId}
          onChange={billingAccountId => onChange({ ...filter, billingAccountId })}
        />
      )}
    </>
  );
}
