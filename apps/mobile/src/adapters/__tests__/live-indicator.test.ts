import notifee from '@notifee/react-native';
import { setImmediate as settle } from 'node:timers/promises';
import { Linking, Platform } from 'react-native';
import NativeLiveIndicator from '../../../specs/NativeLiveIndicator';
import { liveIndicator } from '../live-indicator';

jest.mock('react-native', () => ({ Linking: { addEventListener() {} }, Platform: {} }));
jest.mock('@notifee/react-native', () => ({ requestPermission: jest.fn(async () => {}) }));
jest.mock('../../../specs/NativeLiveIndicator', () => ({ show: jest.fn() }));

const starting = { recordingId: 'take', kind: 'screen', phase: 'starting', elapsedMs: 0 };

async function stopsHeardOnLaunchBy(link) {
  const stops = [];
  Linking.getInitialURL = async () => link;
  liveIndicator.onStop((recordingId) => stops.push(recordingId));
  await settle();
  return stops;
}

afterEach(() => jest.clearAllMocks());

test('before a take, Android asks to post notifications and shows nothing yet', async () => {
  Platform.OS = 'android';

  await liveIndicator.show(starting);

  expect(notifee.requestPermission).toHaveBeenCalled();
  expect(NativeLiveIndicator.show).not.toHaveBeenCalled();
});

test('before a take, iOS starts its Live Activity already', async () => {
  Platform.OS = 'ios';

  await liveIndicator.show(starting);

  expect(NativeLiveIndicator.show).toHaveBeenCalledWith('take', true, 'starting', 0);
});

test('a Stop that launches the app is heard', async () => {
  expect(await stopsHeardOnLaunchBy('showfinch://recording/take')).toEqual(['take']);
});

test('a share link stops nothing', async () => {
  expect(await stopsHeardOnLaunchBy('showfinch://s/abcdefghij')).toEqual([]);
});
