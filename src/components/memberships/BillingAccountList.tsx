import Contact from 'lucide-react-native/icons/contact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useBillingAccounts } from '../../hooks/memberships/useBillingAccounts';
import type { BillingAccountFilter } from '../../types/memberships';
import { getAccountKind } from '../../utils/memberships/memberships';
import { EmptyState, SearchableList } from '../common';
import { BillingAccountCard } from './BillingAccountCard';

type BillingAccountListProps = {
  filter: BillingAccountFilter;
  header?: ReactNode;
  emptyMessage: string;
};

export function BillingAccountList({
  filter,
  header,
  emptyMessage,
}: BillingAccountListProps): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const accountsQuery = useBillingAccounts({ ...filter, search: searchText.search });
  const kind = getAccountKind(filter.section);

  return (
    <SearchableList
      query={accountsQuery}
      searchText={searchText}
      searchPlaceholder={t(`accounts.${kind}.search`)}
      header={header}
      renderItem={account => <BillingAccountCard account={account} />}
      emptyState={
        <EmptyState
          icon={Contact}
          title={t(`accounts.${kind}.emptyTitle`)}
          message={emptyMessage}
        />
      }
    />
  );
}
