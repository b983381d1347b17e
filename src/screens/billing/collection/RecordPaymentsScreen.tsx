import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Contact from 'lucide-react-native/icons/contact';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  EmptyState,
  Icon,
  ListRow,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  UnavailableScreen,
} from '../../../components/common';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useSearchText } from '../../../hooks/common/useSearchText';
import { useBillingAccounts } from '../../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../../types/navigation';
import { getAccountKind, isManager } from '../../../utils/memberships/memberships';
import { joinDetails } from '../../../utils/text';

/** Chooses the account for one payment after another. Each returns here with its date and method. */
export function RecordPaymentsScreen({
  route,
  navigation,
}: ScreenProps<'RecordPayments'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const { section, method, paidOn = calendar.getToday() } = route.params;
  const searchText = useSearchText();
  const accountsQuery = useBillingAccounts({ section, status: 'all', search: searchText.search });
  const kind = getAccountKind(section);
  const title = t('collection.series.title');

  function openPaymentForm(accountId: string): void {
    navigation.navigate('RecordAccountPayment', { accountId, method, paidOn });
    searchText.searchBoxProps.onChangeText('');
  }

  if (!isManager(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(
            t(`sections.${section}`),
            t('collection.series.receivedOn', { date: calendar.formatDay(paidOn) }),
          )}
        />
      }
      isScrollable={false}
    >
      <SearchableList
        query={accountsQuery}
        searchText={searchText}
        searchPlaceholder={t(`accounts.${kind}.search`)}
        getGroupTitle={() => t('collection.series.question')}
        renderItem={({ id, name, className, externalId }) => (
          <Card onPress={() => openPaymentForm(id)}>
            <ListRow
              isClamped
              leading={<Avatar name={name} />}
              title={name}
              subtitle={joinDetails(className, externalId)}
              trailing={<Icon icon={ChevronRight} color="mutedText" size={18} />}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={Contact}
            title={t(`accounts.${kind}.emptyTitle`)}
            message={t('accounts.emptyMessageForStaff')}
          />
        }
      />
    </ScreenLayout>
  );
}
