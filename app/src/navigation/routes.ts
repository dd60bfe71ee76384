import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  IdCard: undefined;
  News: undefined;
  Courses: undefined;
  Timetable: undefined;
};

export type DrawerParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Outreach: undefined;
  Events: undefined;
  Links: undefined;
  Map: undefined;
  Menu: undefined;
  Settings: undefined;
};

export type RootParams = {
  SignIn: undefined;
  Main: NavigatorScreenParams<DrawerParams>;
  NewsItem: { id: string };
  Activity: { id: string };
  Event: { id: string };
  Course: { sectionId: string };
  /** `mode` starts that mode; `view` only shows it. `studentId` is searched for. */
  Block: { blockId: string; mode?: 'code' | 'manual'; view?: 'code' | 'manual'; studentId?: string };
  Projector: { blockId: string };
  LogbookEditor: { blockId: string; entryId?: string };
  Notify: { sectionId: string; blockId?: string };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

// Types `useNavigation()` everywhere, in the form that React Navigation asks for.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
