import { PdfViewerScreen } from '../screens/files/PdfViewerScreen';
import { SectionHubScreen } from '../screens/home/SectionHubScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { EditNameScreen } from '../screens/settings/EditNameScreen';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="SectionHub" component={SectionHubScreen} />
      <Stack.Screen name="Invoices" component={InvoicesScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
    </Stack.Navigator>
  );
}
