import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Section } from '../types/api';
import type { ArticleParamList } from './routes/articleRoutes';
import type { BillingParamList } from './routes/billingRoutes';
import type { ChatParamList } from './routes/chatRoutes';
import type { ContractParamList } from './routes/contractRoutes';
import type { DocumentParamList } from './routes/documentRoutes';
import type { EventParamList } from './routes/eventRoutes';
import type { ImportParamList } from './routes/importRoutes';
import type { ListingParamList } from './routes/listingRoutes';
import type { MembershipParamList } from './routes/membershipRoutes';
import type { NewsParamList } from './routes/newsRoutes';
import type { NotificationParamList } from './routes/notificationRoutes';
import type { RequestFormParamList } from './routes/requestFormRoutes';
import type { RequestParamList } from './routes/requestRoutes';
import type { RoomParamList } from './routes/roomRoutes';
import type { ThreadParamList } from './routes/threadRoutes';

export type ContactKind = 'email' | 'phone';

export type HubTabName =
  'services' | 'invoices' | 'contracts' | 'documents' | 'listings' | 'news' | 'chat';

export type TabParamList = {
  Home: undefined;
  Requests: undefined;
  Chats: undefined;
  Settings: undefined;
};

type CoreParamList = {
  Welcome: undefined;
  CodeEntry: { kind: ContactKind; recipient: string; unlockKey?: string };
  UnlockSignIn: { recipient: string; unlockKey?: string };
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditName: undefined;
  SectionHub: { section: Section; tab?: HubTabName };
  StaffHub: { section: Section };
  PdfViewer: { title: string; subtitle: string; filePath: string };
};

/** Route parameters are strings, so that every route can be written as a URL. */
export type StackParamList = CoreParamList &
  BillingParamList &
  MembershipParamList &
  ImportParamList &
  NotificationParamList &
  RequestParamList &
  RequestFormParamList &
  ChatParamList &
  ThreadParamList &
  NewsParamList &
  ArticleParamList &
  EventParamList &
  ContractParamList &
  RoomParamList &
  DocumentParamList &
  ListingParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
