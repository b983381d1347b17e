import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../types/navigation';
import { articleLinks } from './routes/articleRoutes';
import { bankStatementLinks } from './routes/bankStatementRoutes';
import { billingLinks } from './routes/billingRoutes';
import { chatLinks } from './routes/chatRoutes';
import { contractLinks } from './routes/contractRoutes';
import { documentLinks } from './routes/documentRoutes';
import { eventLinks } from './routes/eventRoutes';
import { importLinks } from './routes/importRoutes';
import { listingLinks } from './routes/listingRoutes';
import { membershipLinks } from './routes/membershipRoutes';
import { newsLinks } from './routes/newsRoutes';
import { notificationLinks } from './routes/notificationRoutes';
import { offerLinks } from './routes/offerRoutes';
import { requestLinks } from './routes/requestRoutes';
import { roomLinks } from './routes/roomRoutes';
import { scheduleLinks } from './routes/scheduleRoutes';
import { userLinks } from './routes/userRoutes';

export const LINK_CONFIG: LinkingOptions<StackParamList>['config'] = {
  // Puts Home under a linked screen, so that Back works after a cold start.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Requests: 'requests', Chats: 'chats', Settings: 'settings' } },
    ...userLinks,
    SectionHub: 'sections/:section/:tab?',
    StaffHub: 'staff/:section',
    ...billingLinks,
    ...membershipLinks,
    ...importLinks,
    ...bankStatementLinks,
    ...notificationLinks,
    ...requestLinks,
    ...chatLinks,
    ...newsLinks,
    ...articleLinks,
    ...eventLinks,
    ...contractLinks,
    ...scheduleLinks,
    ...roomLinks,
    ...offerLinks,
    ...documentLinks,
    ...listingLinks,
  },
};
