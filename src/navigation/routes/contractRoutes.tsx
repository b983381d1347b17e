import type { PathConfigMap } from '@react-navigation/native';
import { ContractDetailScreen } from '../../screens/contracts/ContractDetailScreen';
import { EditContractScreen } from '../../screens/contracts/EditContractScreen';
import { ManageContractsScreen } from '../../screens/contracts/ManageContractsScreen';
import { NewContractScreen } from '../../screens/contracts/NewContractScreen';
import { EditPropertyScreen } from '../../screens/properties/EditPropertyScreen';
import { NewPropertyScreen } from '../../screens/properties/NewPropertyScreen';
import { PropertiesScreen } from '../../screens/properties/PropertiesScreen';
import { PropertyDetailScreen } from '../../screens/properties/PropertyDetailScreen';
import type { Section } from '../../types/api';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

/** The optional values preselect a tenant and a property. The list filters by the tenant only. */
type ContractContext = {
  section: Section;
  accountId?: string;
  accountName?: string;
  propertyId?: string;
  propertyLabel?: string;
};

export type ContractParamList = {
  ContractDetail: { contractId: string };
  ManageContracts: ContractContext;
  NewContract: ContractContext;
  EditContract: { contractId: string };
  Properties: { section: Section };
  PropertyDetail: { section: Section; propertyId: string };
  NewProperty: { section: Section };
  EditProperty: { propertyId: string };
};

export const contractLinks: PathConfigMap<ContractParamList> = {
  ContractDetail: 'contracts/:contractId',
  ManageContracts: 'staff/:section/contracts',
  Properties: 'staff/:section/properties',
  PropertyDetail: 'staff/:section/properties/:propertyId',
};

export const contractScreens = (
  <>
    <Stack.Screen name="ContractDetail" component={ContractDetailScreen} getId={getRouteId} />
    <Stack.Screen name="ManageContracts" component={ManageContractsScreen} getId={getRouteId} />
    <Stack.Screen name="NewContract" component={NewContractScreen} getId={getRouteId} />
    <Stack.Screen name="EditContract" component={EditContractScreen} getId={getRouteId} />
    <Stack.Screen name="Properties" component={PropertiesScreen} getId={getRouteId} />
    <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} getId={getRouteId} />
    <Stack.Screen name="NewProperty" component={NewPropertyScreen} getId={getRouteId} />
    <Stack.Screen name="EditProperty" component={EditPropertyScreen} getId={getRouteId} />
  </>
);
