import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import NativeLiveIndicator from '../../specs/NativeLiveIndicator';
import type { LiveIndicator } from '../ports/live-indicator';
import { links } from './links';

const STOP_LINK = /^showfinch:\/\/recording\/(\w+)$/;

export const liveIndicator: LiveIndicator = {
  async show({ recordingId, kind, phase, elapsedMs }) {
    if (Platform.OS === 'android' && phase === 'starting') {
      await notifee.requestPermission().catch(console.warn);
    } else {
      await NativeLiveIndicator.show(recordingId, kind === 'screen', phase, elapsedMs);
    }
  },
  hide: () => NativeLiveIndicator.hide(),
  onStop: (listener) =>
    links.watch((url) => {
      const recordingId = STOP_LINK.exec(url)?.[1];
      if (recordingId) listener(recordingId);
    }),
};
