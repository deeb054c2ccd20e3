import type { NavigatorScreenParams } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

export type TabRoutes = {
  Library: undefined;
  Inbox: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type Routes = {
  SignIn: undefined;
  Name: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Recorder: undefined;
  Import: undefined;
  RecordingDetail: { recordingId: string; startMs?: number };
  Player: { shareSlug: string; startMs?: number };
  Editor: { recordingId: string };
  ShareSettings: { recordingId: string };
  RecordingStats: { recordingId: string };
  MoveToFolder: { recordingId: string };
  Folders: undefined;
  Organization: { orgId: string };
  DeleteAccount: undefined;
};

export const Stack = createStackNavigator<Routes>();

type RootStack = typeof Stack;

// Types `useNavigation()` in every screen, so that none has to import this folder.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}
