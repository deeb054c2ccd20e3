import { AppState } from 'react-native';
import type { Foreground } from '../ports/foreground';

export const foreground: Foreground = {
  onEnter(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
