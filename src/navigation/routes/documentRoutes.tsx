import type { PathConfigMap } from '@react-navigation/native';
import { DeclineDocumentScreen } from '../../screens/documents/DeclineDocumentScreen';
import { DocumentDetailScreen } from '../../screens/documents/DocumentDetailScreen';
import { ManageDocumentsScreen } from '../../screens/documents/ManageDocumentsScreen';
import { SendDocumentScreen } from '../../screens/documents/SendDocumentScreen';
import { SignDocumentScreen } from '../../screens/documents/SignDocumentScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const documentLinks: PathConfigMap<StackParamList> = {
  ManageDocuments: 'staff/:section/documents',
  DocumentDetail: 'documents/:documentId',
};

export const documentScreens = (
  <>
    <Stack.Screen name="ManageDocuments" component={ManageDocumentsScreen} getId={getRouteId} />
    <Stack.Screen name="SendDocument" component={SendDocumentScreen} />
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} getId={getRouteId} />
    <Stack.Screen name="SignDocument" component={SignDocumentScreen} getId={getRouteId} />
    <Stack.Screen name="DeclineDocument" component={DeclineDocumentScreen} getId={getRouteId} />
  </>
);
