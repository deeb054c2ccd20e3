import { setImmediate as settle } from 'node:timers/promises';
import { anAppState } from './native-events';

async function aRefusingKeychain(state) {
  const phone = { appState: anAppState(), refuses: true };
  phone.appState.become(state);
  jest.resetModules();
  jest.doMock('react-native', () => ({ AppState: phone.appState }));
  jest.doMock('react-native-keychain', () => ({
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    async getGenericPassword() {
      if (phone.refuses) throw new Error('User interaction is not allowed');
      return { password: 'the session' };
    },
  }));
  return Object.assign(phone, await import('../keychain'));
}

test('a read before the first unlock is answered once the app is opened', async () => {
  const phone = await aRefusingKeychain('background');
  const reading = phone.keychain.getItem('session');
  await settle();

  phone.refuses = false;
  phone.appState.become('active');

  expect(await reading).toBe('the session');
});

test('a keychain that refuses an app in front is not waited for', async () => {
  const { keychain } = await aRefusingKeychain('active');

  await expect(keychain.getItem('session')).rejects.toThrow('not allowed');
});
