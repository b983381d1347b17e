import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  QueryFallback,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { AmountDueCard } from '../../components/home/AmountDueCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { SectionTiles } from '../../components/home/SectionTiles';
import { StaffSections } from '../../components/home/StaffSections';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useHome } from '../../hooks/home/useHome';
import { getBillingSections, getStaffSections } from '../../utils/memberships';
import { countUnread } from '../../utils/notifications';

export function HomeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const homeQuery = useHome();
  const unreadCounts = homeQuery.data?.unreadCounts ?? [];
  const billingSections = getBillingSections(user);
  const hasStaffTools = getStaffSections(user).length > 0;
  const hasPendingMembership = user.memberships.some(({ status }) => status === 'pending');

  function openInvoices(): void {
    const [section] = billingSections;
    if (section && billingSections.length === 1) {
      navigation.navigate('SectionHub', { section });
    } else {
      navigation.navigate('Invoices');
    }
  }

  return (
    <ScreenLayout
      header={
        <HomeHeader
          displayName={user.displayName ?? ''}
          unreadCount={countUnread(unreadCounts)}
          onNotificationsPress={() => navigation.navigate('Notifications')}
          onProfilePress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      }
      onRefresh={homeQuery.refetch}
    >
      {homeQuery.data ? (
        <>
          <StaleDataBanner query={homeQuery} />
          {billingSections.length > 0 && (
            <AmountDueCard totals={homeQuery.data.invoiceTotals} onViewInvoices={openInvoices} />
          )}
          {billingSections.length > 0 && (
            <>
              <AppText role="heading" variant="heading">
                {t('home.services')}
              </AppText>
              <SectionTiles
                user={user}
                sections={billingSections}
                unreadCounts={unreadCounts}
                onSelect={section => navigation.navigate('SectionHub', { section })}
              />
            </>
          )}
          {hasStaffTools && (
            <StaffSections
              user={user}
              onSelect={section => navigation.navigate('StaffHub', { section })}
            />
          )}
          {billingSections.length === 0 && !hasStaffTools && (
            <Card>
              <EmptyState
                icon={LayoutGrid}
                title={t('home.noServicesTitle')}
                message={t(
                  hasPendingMembership ? 'home.awaitingApproval' : 'home.noServicesMessage',
                )}
                action={{
                  label: t(hasPendingMembership ? 'home.viewMemberships' : 'home.enterInvitation'),
                  onPress: () => navigation.navigate('Memberships'),
                }}
              />
            </Card>
          )}
        </>
      ) : (
        <QueryFallback query={homeQuery} />
      )}
    </ScreenLayout>
  );
}
