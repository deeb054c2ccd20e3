import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../theme/tw';
import { OfflineBanner } from './Banner';
import { PageGradient } from './PageGradient';

interface ScreenProps {
  header?: ReactNode;
  /** Near-black, for a screen that is all video. It shows no offline banner. */
  onStage?: boolean;
  /** Fills a wide window, where other screens keep to a column. */
  wide?: boolean;
  offlineText?: string;
  children: ReactNode;
}

/** The ground of a screen, clear of the status bar, the sides and the keyboard. */
export function Screen(props: ScreenProps): ReactNode {
  const { header, onStage = false, wide = onStage, offlineText, children } = props;
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[tw`flex-1`, onStage && tw`bg-stage`]}>
      {isFocused && <StatusBar barStyle={onStage ? 'light-content' : 'dark-content'} />}
      {!onStage && <PageGradient />}
      <View style={[tw`flex-1`, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[tw`w-full flex-1 self-center`, !wide && tw`max-w-page`]}>
          {header}
          {!onStage && <OfflineBanner text={offlineText} />}
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Gutters for a scroll view's content, with its end clear of the tab bar or the home bar. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return { paddingHorizontal: 20, paddingTop: 4, paddingBottom: (tabBarHeight ?? bottom) + 20 };
}

/** A screen of sections that scroll. One with a list puts it in `Screen` itself. */
export function ScrollScreen({ children, ...screen }: ScreenProps): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <Screen {...screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`grow gap-5`, contentStyle]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
