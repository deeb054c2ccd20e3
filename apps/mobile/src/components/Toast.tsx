import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/use-runtime';
import { shadows } from '../theme/shadows';
import { tw } from '../theme/tw';
import { Text } from './Text';

const SHORTEST_MS = 2500;
const READING_MS_PER_CHARACTER = 60;

export function Toast(): ReactNode {
  const { toast, hide } = useStore(useRuntime().toasts);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const readingMs = toast.text.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(hide, Math.max(SHORTEST_MS, readingMs));
    return () => clearTimeout(timer);
  }, [toast, hide]);

  if (!toast) return null;
  return (
    <View style={[tw`absolute inset-x-5 items-center`, { top: top + 10, pointerEvents: 'none' }]}>
      <View style={[tw`max-w-dialog rounded-control bg-stageRaised px-4 py-3`, shadows.floating]}>
        <Text variant="row" color="white">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
