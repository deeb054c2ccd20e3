import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useUnreadCount } from '../features/inbox/use-unread-count';
import { useWindowShape } from '../hooks/use-window-shape';
import { shadows } from '../theme/shadows';
import { tw } from '../theme/tw';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import type { TabRoutes } from './routes';

type TabName = keyof TabRoutes;

const ICONS: Record<TabName, LucideIcon> = {
  Library: LayoutGrid,
  Inbox,
  Stats: ChartColumn,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const unreadCount = useUnreadCount();
  const { isShort } = useWindowShape();
  const paddingBottom = Math.max(insets.bottom, isShort ? 8 : 16);

  function press({ key, name }: { key: string; name: string }): void {
    // A list listens for this event, to scroll to its top on a second press.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[tw`absolute inset-x-4 bottom-0 items-center`, { paddingBottom }]}
      pointerEvents="box-none"
    >
      <View
        role="tablist"
        style={[
          tw`w-full max-w-[520px] flex-row rounded-bar border border-white bg-page p-1.5`,
          shadows.floating,
        ]}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            count={route.name === 'Inbox' ? unreadCount : 0}
            onPress={() => press(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  isActive: boolean;
  count: number;
  onPress(): void;
}

function Tab({ name, isActive, count, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowShape();
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t('common.tabs.unread', { tab: label, count }) : label}
      onPress={onPress}
      style={[
        tw`flex-1 items-center justify-center rounded-track`,
        isShort ? tw`flex-row gap-2.5` : tw`min-h-[54px] gap-0.5`,
        isActive && [tw`bg-white`, shadows.raised],
      ]}
    >
      <View>
        <Icon icon={ICONS[name]} size={22} color={isActive ? 'blue' : 'muted'} />
        {count > 0 && (
          <View style={tw`absolute -top-1 left-3 min-w-4 items-center rounded-full bg-red px-1`}>
            <Text variant="small" color="white" allowFontScaling={false}>
              {count > 9 ? '9+' : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="small"
        color={isActive ? 'ink' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
