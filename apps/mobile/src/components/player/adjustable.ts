import type { ViewProps } from 'react-native';

/** Lets a screen reader move what a finger drags, a step at a time. */
export function adjustable(
  label: string,
  value: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS gives `role="slider"` no swipe up and down.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': value,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
