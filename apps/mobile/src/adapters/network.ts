import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import type { Network } from '../ports/network';
import { foreground } from './foreground';

// By default NetInfo polls a Google address to tell whether the internet is reachable.
configure({ reachabilityShouldRun: () => false });

// iOS tells a suspended app of no change, so the last state may be hours old.
foreground.onEnter(() => void refresh());

export const network: Network = {
  watch: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
