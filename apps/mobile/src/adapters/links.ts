import { Linking } from 'react-native';
import type { Links } from '../ports/links';

export const links: Links = {
  watch(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
