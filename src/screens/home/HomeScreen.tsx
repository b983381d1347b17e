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
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useHome } from '../../hooks/home/useHome';
import { getBillingSections } from '../../utils/memberships';

export function HomeScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const homeQuery = useHome();
  const billingSections = getBillingSections(user);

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
          <AppText role="heading" variant="heading">
            {t('home.services')}
          </AppText>
          {billingSections.length > 0 ? (
            <SectionTiles
              user={user}
              sections={billingSections}
              onSelect={section => navigation.navigate('SectionHub', { section })}
            />
          ) : (
            <Card>
              <EmptyState
                icon={LayoutGrid}
                title={t('home.noServicesTitle')}
                message={t('home.noServicesMessage')}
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
