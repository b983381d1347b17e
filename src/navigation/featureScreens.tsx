import { PdfViewerScreen } from '../screens/files/PdfViewerScreen';
import { SectionHubScreen } from '../screens/home/SectionHubScreen';
import { StaffHubScreen } from '../screens/home/StaffHubScreen';
import { getRouteId } from './getRouteId';
import { articleScreens } from './routes/articleRoutes';
import { bankStatementScreens } from './routes/bankStatementRoutes';
import { billingScreens } from './routes/billingRoutes';
import { chatScreens } from './routes/chatRoutes';
import { contractScreens } from './routes/contractRoutes';
import { documentScreens } from './routes/documentRoutes';
import { eventScreens } from './routes/eventRoutes';
import { importScreens } from './routes/importRoutes';
import { listingScreens } from './routes/listingRoutes';
import { membershipScreens } from './routes/membershipRoutes';
import { newsScreens } from './routes/newsRoutes';
import { notificationScreens } from './routes/notificationRoutes';
import { offerScreens } from './routes/offerRoutes';
import { requestScreens } from './routes/requestRoutes';
import { roomScreens } from './routes/roomRoutes';
import { scheduleScreens } from './routes/scheduleRoutes';
import { userScreens } from './routes/userRoutes';
import { Stack } from './Stack';

/** Every screen above Home, for members and guests. guestLinks.ts limits what a guest's link opens. */
export const featureScreens = (
  <>
    {userScreens}
    <Stack.Screen name="SectionHub" component={SectionHubScreen} getId={getRouteId} />
    <Stack.Screen name="StaffHub" component={StaffHubScreen} getId={getRouteId} />
    <Stack.Screen name="PdfViewer" component={PdfViewerScreen} getId={getRouteId} />
    {billingScreens}
    {membershipScreens}
    {importScreens}
    {bankStatementScreens}
    {notificationScreens}
    {requestScreens}
    {chatScreens}
    {newsScreens}
    {articleScreens}
    {eventScreens}
    {contractScreens}
    {scheduleScreens}
    {roomScreens}
    {offerScreens}
    {documentScreens}
    {listingScreens}
  </>
);
