import type { PathConfigMap } from '@react-navigation/native';
import { CancelOfferScreen } from '../../screens/offers/CancelOfferScreen';
import { EditOfferScreen } from '../../screens/offers/EditOfferScreen';
import { ManageOffersScreen } from '../../screens/offers/ManageOffersScreen';
import { ManagedOfferScreen } from '../../screens/offers/ManagedOfferScreen';
import { NewOfferScreen } from '../../screens/offers/NewOfferScreen';
import { OfferScreen } from '../../screens/offers/OfferScreen';
import type { StackParamList } from '../../types/navigation';
import { Stack } from '../Stack';
import { getRouteId } from '../getRouteId';

export const offerLinks: PathConfigMap<StackParamList> = {
  Offer: 'offers/:offerId',
  ManageOffers: 'staff/:section/billing/offers',
  ManagedOffer: 'offers/:offerId/students',
  NewOffer: 'offers/new',
  EditOffer: 'offers/:offerId/edit',
  CancelOffer: 'offers/:offerId/cancel',
};

export const offerScreens = (
  <>
    <Stack.Screen name="Offer" component={OfferScreen} getId={getRouteId} />
    <Stack.Screen name="ManageOffers" component={ManageOffersScreen} getId={getRouteId} />
    <Stack.Screen name="ManagedOffer" component={ManagedOfferScreen} getId={getRouteId} />
    <Stack.Screen name="NewOffer" component={NewOfferScreen} />
    <Stack.Screen name="EditOffer" component={EditOfferScreen} getId={getRouteId} />
    <Stack.Screen name="CancelOffer" component={CancelOfferScreen} getId={getRouteId} />
  </>
);
