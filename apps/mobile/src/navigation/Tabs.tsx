import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { InboxScreen } from '../features/inbox/InboxScreen';
import { useInboxNotifications } from '../features/inbox/use-inbox-notifications';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { useTakeEndings } from '../features/recorder/use-take-endings';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useOpenedLink } from './use-opened-link';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Mounted for as long as someone is signed in, so what can open any screen listens here. */
export function Tabs(): ReactNode {
  useOpenedLink();
  useTakeEndings();
  useInboxNotifications();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
