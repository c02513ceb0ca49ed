import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type LegalPageName = 'terms' | 'privacy' | 'sources' | 'freeRoute' | 'independence';

export type TabParamList = {
  Map: { parcelId?: string } | undefined;
  Requests: undefined;
  Watchlist: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Sales: { parcelId: string };
  NewRequest: { draftId: string };
  RequestSubmitted: { requestId: string };
  RequestDetail: { requestId: string };
  RequestPdf: { requestId: string; document: 'form' | 'followUp' };
  Replies: { parcelId: string };
  ReplyCamera: { requestId: string; parcelId: string };
  ReplyViewer: { parcelId: string; photoId: string };
  Alerts: undefined;
  Paywall: { parcelId?: string } | undefined;
  Credits: undefined;
  EditProfile: undefined;
  Purchases: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Legal: undefined;
  LegalPage: { page: LegalPageName };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
