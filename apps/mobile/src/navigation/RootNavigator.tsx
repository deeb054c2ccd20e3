import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PageGradient } from '../components/PageGradient';
import { EditorScreen } from '../features/editor/EditorScreen';
import { FoldersScreen } from '../features/folders/FoldersScreen';
import { MoveToFolderScreen } from '../features/folders/MoveToFolderScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { PlayerScreen } from '../features/player/PlayerScreen';
import { WithLiveTakeBar } from '../features/recorder/WithLiveTakeBar';
import { RecorderScreen } from '../features/recorder/RecorderScreen';
import { RecordingDetailScreen } from '../features/recording-detail/RecordingDetailScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { ShareSettingsScreen } from '../features/share-settings/ShareSettingsScreen';
import { NameScreen } from '../features/sign-in/NameScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { RecordingStatsScreen } from '../features/stats/RecordingStatsScreen';
import { OrganizationScreen } from '../features/team/OrganizationScreen';
import { UserContext, useSession } from '../hooks/use-session';
import { colors } from '../theme/colors';
import { tw } from '../theme/tw';
import { Stack } from './routes';
import { Tabs } from './Tabs';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.blue, background: colors.page },
};

const SIGNED_IN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="Recorder" component={RecorderScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen
      name="RecordingDetail"
      component={RecordingDetailScreen}
      getId={({ params }) => params.recordingId}
    />
    <Stack.Screen name="Player" component={PlayerScreen} getId={({ params }) => params.shareSlug} />
    {/* A swipe back would start where the trim handle stands. */}
    <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="ShareSettings" component={ShareSettingsScreen} />
    <Stack.Screen name="RecordingStats" component={RecordingStatsScreen} />
    <Stack.Screen name="MoveToFolder" component={MoveToFolderScreen} />
    <Stack.Screen name="Folders" component={FoldersScreen} />
    <Stack.Screen name="Organization" component={OrganizationScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export function RootNavigator(): ReactNode {
  const { isRestored, user } = useSession(({ isRestored, user }) => ({ isRestored, user }));
  if (!isRestored) return <PageGradient />;
  const hasName = Boolean(user?.displayName);
  return (
    <UserContext value={user}>
      {/* The key drops one account's screens at once, where a transition would keep them a while. */}
      <NavigationContainer key={user?.id} theme={THEME}>
        <WithLiveTakeBar>
          <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: tw`flex-1` }}>
            {!user && <Stack.Screen name="SignIn" component={SignInScreen} />}
            {user && !hasName && <Stack.Screen name="Name" component={NameScreen} />}
            {hasName && SIGNED_IN_SCREENS}
          </Stack.Navigator>
        </WithLiveTakeBar>
      </NavigationContainer>
    </UserContext>
  );
}
