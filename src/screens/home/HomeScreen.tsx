import { useNavigation } from '@react-navigation/native';
import { QueryFallback, ScreenLayout, StaleDataBanner } from '../../components/common';
import { AmountDueCard } from '../../components/home/AmountDueCard';
import { DistrictServices } from '../../components/home/DistrictServices';
import { HomeHeader } from '../../components/home/HomeHeader';
import { LatestNews } from '../../components/home/LatestNews';
import { NoServicesCard } from '../../components/home/NoServicesCard';
import { NotificationBell } from '../../components/home/NotificationBell';
import { ProfileButton } from '../../components/home/ProfileButton';
import { SectionTiles } from '../../components/home/SectionTiles';
import { StaffSections } from '../../components/home/StaffSections';
import { WorkTools } from '../../components/home/WorkTools';
import { OpenOffersCard } from '../../components/offers/OpenOffersCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useNewestTotals } from '../../hooks/billing/invoices/useCachedInvoices';
import { useHome } from '../../hooks/home/useHome';
import { getUnreadMessageCounts } from '../../utils/chats/unreadMessages';
import {
  getActiveMemberships,
  getBillingSections,
  getStaffSections,
} from '../../utils/memberships/memberships';
import { countUnread } from '../../utils/notifications/notifications';
import { getFirstName } from '../../utils/text';

export function HomeScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const homeQuery = useHome();
  const invoiceTotals = useNewestTotals(
    {},
    { data: homeQuery.data?.invoiceTotals, dataUpdatedAt: homeQuery.dataUpdatedAt },
  );
  const displayName = user.displayName ?? '';
  const unreadCounts = homeQuery.data?.unreadCounts ?? [];
  const memberships = getActiveMemberships(user);
  const billingSections = getBillingSections(user);
  const hasStaffTools = getStaffSections(user).length > 0;

  function openInvoices(): void {
    const [section] = billingSections;
    if (section && billingSections.length === 1) {
      navigation.navigate('SectionHub', { section, tab: 'invoices' });
    } else {
      navigation.navigate('Invoices');
    }
  }

  return (
    <ScreenLayout
      header={
        <HomeHeader title={getFirstName(displayName)}>
          <NotificationBell
            unreadCount={countUnread(unreadCounts)}
            onPress={() => navigation.navigate('Notifications')}
          />
          <ProfileButton
            displayName={displayName}
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          />
        </HomeHeader>
      }
      onRefresh={homeQuery.refetch}
    >
      {homeQuery.data ? (
        <>
          <StaleDataBanner query={homeQuery} />
          {billingSections.length > 0 && invoiceTotals && (
            <AmountDueCard totals={invoiceTotals} onViewInvoices={openInvoices} />
          )}
          <OpenOffersCard />
          {memberships.length === 0 && !hasStaffTools && (
            <NoServicesCard
              user={user}
              onOpenMemberships={() => navigation.navigate('Memberships')}
            />
          )}
          <WorkTools user={user} />
          <SectionTiles
            user={user}
            unreadCounts={homeQuery.data.tileCounts}
            onSelect={section => navigation.navigate('SectionHub', { section })}
          />
          {hasStaffTools && (
            <StaffSections
              user={user}
              home={homeQuery.data}
              onSelect={section => navigation.navigate('StaffHub', { section })}
            />
          )}
          <DistrictServices
            unreadCounts={{ support: getUnreadMessageCounts(homeQuery.data, 'city').ownCount }}
            onSelect={route => navigation.navigate(route)}
          />
          <LatestNews
            items={homeQuery.data.latestNews}
            onSelect={newsItemId => navigation.navigate('NewsDetail', { newsItemId })}
            onSeeAll={() => navigation.navigate('News')}
          />
        </>
      ) : (
        <QueryFallback query={homeQuery} />
      )}
    </ScreenLayout>
  );
}
