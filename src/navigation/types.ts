import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Section } from '../types/api';

export type ContactKind = 'email' | 'phone';

export type TabParamList = {
  Home: undefined;
  Settings: undefined;
};

/** Route parameters are strings, so that every route can be written as a URL. */
export type StackParamList = {
  Welcome: undefined;
  CodeEntry: { kind: ContactKind; recipient: string };
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditName: undefined;
  SectionHub: { section: Section };
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  PdfViewer: { title: string; subtitle: string; filePath: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
