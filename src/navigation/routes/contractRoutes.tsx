import type { PathConfigMap } from '@react-navigation/native';
import { ContractDetailScreen } from '../../screens/contracts/ContractDetailScreen';
import { EditContractScreen } from '../../screens/contracts/EditContractScreen';
import { EditPropertyScreen } from '../../screens/contracts/EditPropertyScreen';
import { EditRentScreen } from '../../screens/contracts/EditRentScreen';
import { ManageContractsScreen } from '../../screens/contracts/ManageContractsScreen';
import { NewContractScreen } from '../../screens/contracts/NewContractScreen';
import { NewPropertyScreen } from '../../screens/contracts/NewPropertyScreen';
import { PropertiesScreen } from '../../screens/contracts/PropertiesScreen';
import { PropertyDetailScreen } from '../../screens/contracts/PropertyDetailScreen';
import { RentPeriodsScreen } from '../../screens/contracts/RentPeriodsScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const contractLinks: PathConfigMap<StackParamList> = {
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
    <Stack.Screen name="EditRent" component={EditRentScreen} getId={getRouteId} />
    <Stack.Screen name="RentPeriods" component={RentPeriodsScreen} getId={getRouteId} />
    <Stack.Screen name="Properties" component={PropertiesScreen} getId={getRouteId} />
    <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} getId={getRouteId} />
    <Stack.Screen name="NewProperty" component={NewPropertyScreen} getId={getRouteId} />
    <Stack.Screen name="EditProperty" component={EditPropertyScreen} getId={getRouteId} />
  </>
);
