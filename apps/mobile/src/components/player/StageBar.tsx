import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowShape } from '../../hooks/use-window-shape';
import { tw } from '../../theme/tw';
import type { FullScreen } from './use-full-screen';

interface StageBarProps {
  edge: 'top' | 'bottom';
  fullScreen: FullScreen;
  children: ReactNode;
}

/** The header or the controls. They cover no part of the picture, except in full screen. */
export function StageBar({ edge, fullScreen, children }: StageBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const reachesHomeBar = useWindowShape().isWide || fullScreen.isOn;
  return (
    <View
      onTouchStart={fullScreen.wake}
      style={[
        edge === 'bottom' && { paddingBottom: Math.max(reachesHomeBar ? bottom : 0, 10) },
        fullScreen.isOn && tw`absolute inset-x-0 z-10 bg-stageScrim ${edge}-0`,
        fullScreen.hidesControls && { opacity: 0, pointerEvents: 'none' },
      ]}
    >
      {children}
    </View>
  );
}
