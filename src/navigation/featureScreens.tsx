import { PdfViewerScreen } from '../screens/files/PdfViewerScreen';
import { SectionHubScreen } from '../screens/home/SectionHubScreen';
import { StaffHubScreen } from '../screens/home/StaffHubScreen';
import { EditNameScreen } from '../screens/settings/EditNameScreen';
import { billingScreens } from './routes/billingRoutes';
import { importScreens } from './routes/importRoutes';
import { membershipScreens } from './routes/membershipRoutes';
import { notificationScreens } from './routes/notificationRoutes';
import { requestFormScreens } from './routes/requestFormRoutes';
import { requestScreens } from './routes/requestRoutes';
import { Stack } from './Stack';

/** Every screen above Home, for members and guests. guestLinks.ts limits what a guest's link opens. */
export const featureScreens = (
  <>
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="SectionHub" component={SectionHubScreen} />
    <Stack.Screen name="StaffHub" component={StaffHubScreen} />
    <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
    {billingScreens}
    {membershipScreens}
    {importScreens}
    {notificationScreens}
    {requestScreens}
    {requestFormScreens}
  </>
);
