import type { PathConfigMap } from '@react-navigation/native';

export type ListingParamList = {
  Experts: undefined;
};

export const listingLinks: PathConfigMap<ListingParamList> = {};

export const listingScreens = <></>;
