import BackgroundTimer from 'react-native-background-timer';
import type { Clock } from '../ports/clock';

export const clock: Clock = {
  now: Date.now,
  after(ms, callback) {
    const timer = BackgroundTimer.setTimeout(callback, ms);
    return () => BackgroundTimer.clearTimeout(timer);
  },
};
