import type { PathConfigMap } from '@react-navigation/native';
import { EditListingScreen } from '../../screens/listings/EditListingScreen';
import { ExpertsScreen } from '../../screens/listings/ExpertsScreen';
import { ListingDetailScreen } from '../../screens/listings/ListingDetailScreen';
import { NewListingScreen } from '../../screens/listings/NewListingScreen';
import { ReportedListingsScreen } from '../../screens/listings/ReportedListingsScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const listingLinks: PathConfigMap<StackParamList> = {
  Experts: 'experts',
  ListingDetail: 'listings/:listingId',
  NewListing: 'listings/new',
  EditListing: 'listings/:listingId/edit',
  ReportedListings: 'staff/:section/reported-listings',
};

export const listingScreens = (
  <>
    <Stack.Screen name="Experts" component={ExpertsScreen} />
    <Stack.Screen name="ListingDetail" component={ListingDetailScreen} getId={getRouteId} />
    <Stack.Screen name="NewListing" component={NewListingScreen} />
    <Stack.Screen name="EditListing" component={EditListingScreen} getId={getRouteId} />
    <Stack.Screen name="ReportedListings" component={ReportedListingsScreen} getId={getRouteId} />
  </>
);
