import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells of the keyboard only once it has moved.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardShown(): boolean {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isShown;
}
