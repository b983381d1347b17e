import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRejectedAddresses } from '../../hooks/memberships/useRejectedAddresses';
import type { ScreenProps } from '../../types/navigation';
import type { RejectedAddress } from '../../types/unjoinedAccounts';
import { joinDetails } from '../../utils/text';

export function RejectedAddressesScreen({
  route,
  navigation,
}: ScreenProps<'RejectedAddresses'>): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { section } = route.params;
  const addressesQuery = useRejectedAddresses({ section });

  function openRecord({ billingAccountId, invitationId }: RejectedAddress): void {
    if (billingAccountId) {
      navigation.navigate('BillingAccountDetail', { section, accountId: billingAccountId });
    } else if (invitationId) {
      navigation.navigate('InvitationDetail', { invitationId });
    } else {
      navigation.navigate('Members', { section });
    }
  }

  function renderAddress(address: RejectedAddress): React.JSX.Element {
    const date = t('rejectedAddresses.date', {
      date: calendar.formatShortDate(address.rejectedAt),
    });
    return (
      <Card onPress={() => openRecord(address)}>
        <ListRow
          isClamped
          leading={<IconTile icon={MailX} tone="danger" />}
          title={address.email}
          titleVariant="label"
          subtitle={joinDetails(address.memberName, address.billingAccountName, date)}
        />
      </Card>
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('rejectedAddresses.title')} subtitle={t(`sections.${section}`)} />
      }
      isScrollable={false}
    >
      <PagedList
        query={addressesQuery}
        header={
          Boolean(addressesQuery.data?.length) && (
            <AppText color="mutedText">{t('rejectedAddresses.hint')}</AppText>
          )
        }
        renderItem={renderAddress}
        emptyState={
          <EmptyState
            icon={MailCheck}
            tone="success"
            title={t('rejectedAddresses.emptyTitle')}
            message={t('rejectedAddresses.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
