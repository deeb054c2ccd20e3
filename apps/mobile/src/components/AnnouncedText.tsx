import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

/** Text that a screen reader speaks as it appears. On a phone, `aria-live` does nothing for text. */
export function AnnouncedText(props: TextProps & { children: string }): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(props.children);
  }, [isFocused, props.children]);
  return <Text {...props} />;
}
