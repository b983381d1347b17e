import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../../hooks/common/useSearchText';
import { useBillingAccounts } from '../../../hooks/memberships/useBillingAccounts';
import type { BillingSection } from '../../../types/billing';
import { getAccountKind } from '../../../utils/memberships/memberships';
import { joinDetails } from '../../../utils/text';
import { Avatar, Card, Icon, ListRow, SearchableList } from '../../common';
import { AccountPickerEmptyState } from '../../memberships/AccountPickerEmptyState';

type AccountChoiceListProps = {
  section: BillingSection;
  question: string;
  header?: ReactNode;
  onChoose: (accountId: string) => void;
};

/** Chooses the account that a payment is for. The search is cleared for the next choice. */
export function AccountChoiceList({
  section,
  question,
  header,
  onChoose,
}: AccountChoiceListProps): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const accountsQuery = useBillingAccounts({ section, status: 'all', search: searchText.search });
  const kind = getAccountKind(section);

  function chooseAccount(accountId: string): void {
    onChoose(accountId);
    searchText.searchBoxProps.onChangeText('');
  }

  return (
    <SearchableList
      query={accountsQuery}
      searchText={searchText}
      searchPlaceholder={t(`accounts.${kind}.search`)}
      header={header}
      getGroupTitle={() => question}
      renderItem={({ id, name, className, externalId }) => (
        <Card onPress={() => chooseAccount(id)}>
          <ListRow
            isClamped
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(className, externalId)}
            trailing={<Icon icon={ChevronRight} color="mutedText" size={18} />}
          />
        </Card>
      )}
      emptyState={<AccountPickerEmptyState section={section} />}
    />
  );
}
