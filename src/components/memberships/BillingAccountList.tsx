import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useBillingAccounts } from '../../hooks/memberships/useBillingAccounts';
import type { Section } from '../../types/api';
import { getAccountKind } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Card, EmptyState, ListRow, SearchableList } from '../common';

type BillingAccountListProps = { section: Section; classId?: string; emptyMessage: string };

export function BillingAccountList({
  section,
  classId,
  emptyMessage,
}: BillingAccountListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchText = useSearchText();
  const accountsQuery = useBillingAccounts({ section, classId, search: searchText.search });
  const kind = getAccountKind(section);

  return (
    <SearchableList
      query={accountsQuery}
      searchText={searchText}
      searchPlaceholder={t(`accounts.${kind}.search`)}
      renderItem={({ id: accountId, name, className, externalId, memberCount }) => (
        <Card onPress={() => navigation.navigate('BillingAccountDetail', { section, accountId })}>
          <ListRow
            isClamped
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(className, externalId)}
            trailing={
              <Badge
                label={t('accounts.memberCount', { count: memberCount })}
                tone={memberCount > 0 ? 'success' : 'neutral'}
              />
            }
          />
        </Card>
      )}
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
