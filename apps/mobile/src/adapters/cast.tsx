import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import GoogleCast, { CastButton, useDevices, type Device } from 'react-native-google-cast';
import NativeAirPlayButton from '../../specs/AirPlayButtonNativeComponent';
import type { Cast, CastDevice, CastSearchProps } from '../ports/cast';
import { colors } from '../theme/colors';
import { tw } from '../theme/tw';
import { CastReceiver } from './cast-receiver';

const SEARCH_MS = 5000;

const sessions = GoogleCast.getSessionManager();

function toCastDevice({ deviceId, friendlyName }: Device): CastDevice {
  return { id: deviceId, name: friendlyName };
}

function Search({ onFound }: CastSearchProps): ReactNode {
  const devices = useDevices();
  const [hasSearched, setHasSearched] = useState(false);

  useEffect(() => {
    // On iOS, the first search asks for access to the local network.
    void GoogleCast.getDiscoveryManager().startDiscovery();
    const timer = setTimeout(() => setHasSearched(true), SEARCH_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    const screens = devices.filter(({ capabilities }) => capabilities.includes('VideoOut'));
    if (hasSearched || screens.length > 0) onFound(screens.map(toCastDevice));
  }, [devices, hasSearched, onFound]);

  // Android looks for receivers only while one of its own buttons is mounted.
  return (
    Platform.OS === 'android' && <CastButton aria-hidden style={tw`absolute size-px opacity-0`} />
  );
}

function AirPlayButton(): ReactNode {
  return <NativeAirPlayButton color={colors.ink} activeColor={colors.blue} style={tw`size-11`} />;
}

async function connect(deviceId: string): Promise<void> {
  const listeners: { remove(): void }[] = [];
  try {
    await new Promise((resolve, reject) => {
      listeners.push(
        sessions.onSessionStarted(resolve),
        sessions.onSessionStartFailed((_session, reason) => reject(new Error(reason))),
      );
      sessions.startSession(deviceId).then((isStarting) => {
        if (!isStarting) reject(new Error('The receiver is no longer there'));
      }, reject);
    });
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

export const cast: Cast = {
  Search,
  Receiver: CastReceiver,
  AirPlayButton: Platform.OS === 'ios' ? AirPlayButton : null,
  connect,
  disconnect: () => sessions.endCurrentSession(true),
  watch(listener) {
    async function tellDevice(): Promise<void> {
      const session = await sessions.getCurrentCastSession();
      const device = await session?.getCastDevice();
      listener(device ? toCastDevice(device) : null);
    }
    void tellDevice();
    const subscriptions = [
      sessions.onSessionStarted(tellDevice),
      sessions.onSessionResumed(tellDevice),
      sessions.onSessionEnded(() => listener(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
