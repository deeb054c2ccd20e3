import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../ports/network';

// By default NetInfo polls a Google address to tell whether the internet is reachable.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
