import { MAX_CODE_GUESSES } from '@showfinch/contracts';
import { pendingCodeOf } from '@showfinch/functions/src/sign-in/codes';
import { Timestamp } from 'firebase-admin/firestore';
import { AccessibilityInfo } from 'react-native';
import { call, refusalOf } from '../../../../../../dev/testing/api';
import { aPhone } from '../../../../../../dev/testing/app/phone';
import { askForCode, signUp } from '../../../../../../dev/testing/app/sign-in-steps';
import { aRecording } from '../../../../../../dev/testing/builders';
import { codeSentTo } from '../../../../../../dev/testing/mail';
import { localServer } from '../../../../../../dev/testing/server';
import { aUser, uniqueEmail } from '../../../../../../dev/testing/users';
import { waitFor } from '../../../../../../dev/testing/wait-for';

const server = localServer();

async function aPhoneAskedForItsCode() {
  const phone = await aPhone();
  const email = uniqueEmail();
  const code = await askForCode(phone, email);
  return { phone, email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

describe('signing in', () => {
  test('a first sign-in keeps the name that it asks for', async () => {
    const phone = await aPhone();

    await signUp(phone, uniqueEmail(), '  Sam Sample ');

    await phone.see('No recordings yet');
    expect(phone.runtime.session.getState().user?.displayName).toBe('Sam Sample');
  });

  test('an address with capitals and a space opens the same account', async () => {
    const user = await aUser(server);
    await aRecording(server, user, { title: 'Made earlier' });
    const phone = await aPhone();

    await phone.type('Six-digit code', await askForCode(phone, `${user.email.toUpperCase()} `));

    expect(await phone.see('Made earlier')).toBeOnTheScreen();
  });

  test('a code pasted with spaces works', async () => {
    const { phone, code } = await aPhoneAskedForItsCode();

    await phone.type('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await phone.see('What’s your name?')).toBeOnTheScreen();
  });

  test('half an address is refused beside its field', async () => {
    const phone = await aPhone();

    await phone.type('E-mail address', 'sam@');
    await phone.tap('Send code');

    expect(await phone.see('Enter a full e-mail address.')).toBeOnTheScreen();
  });

  test('a wrong code says so', async () => {
    const { phone, wrongCode } = await aPhoneAskedForItsCode();

    await phone.type('Six-digit code', wrongCode);

    expect(await phone.see(/That code is wrong/)).toBeOnTheScreen();
  });

  test('an expired code says so', async () => {
    const { phone, email, code } = await aPhoneAskedForItsCode();
    await pendingCodeOf(server.db, email).update({ expiresAt: Timestamp.fromMillis(0) });

    await phone.type('Six-digit code', code);

    expect(await phone.see(/That code has expired/)).toBeOnTheScreen();
  });

  test('after too many tries, even the right code is refused', async () => {
    const { phone, email, code, wrongCode } = await aPhoneAskedForItsCode();
    for (let guess = 0; guess < MAX_CODE_GUESSES; guess += 1) {
      await refusalOf(call('verifyCode', { email, code: wrongCode }));
    }

    await phone.type('Six-digit code', code);

    expect(await phone.see(/Too many wrong tries/)).toBeOnTheScreen();
  });

  test('resending at once says how long to wait', async () => {
    const { phone } = await aPhoneAskedForItsCode();

    await phone.tap('Send a new code');

    expect(await phone.see(/Try again in \d+ seconds?/)).toBeOnTheScreen();
  });

  test('a resent code replaces one that was used', async () => {
    const { phone, email, code } = await aPhoneAskedForItsCode();
    await call('verifyCode', { email, code });

    await phone.tap('Send a new code');
    await phone.see('A new code is on its way');
    await phone.type('Six-digit code', await codeSentTo(email));

    expect(await phone.see('What’s your name?')).toBeOnTheScreen();
  });

  test('a code still works after the app was ended on the way to the mail', async () => {
    const { phone, email, code } = await aPhoneAskedForItsCode();
    await phone.relaunch();
    await phone.type('E-mail address', email);
    await phone.tap('Send code');

    await phone.tap('I already have a code');
    await phone.type('Six-digit code', code);

    expect(await phone.see('What’s your name?')).toBeOnTheScreen();
  });

  test('a code typed offline need not be typed again', async () => {
    const { phone, code } = await aPhoneAskedForItsCode();
    phone.ports.network.setOnline(false);
    await phone.type('Six-digit code', code);
    await phone.see(/can’t reach its server/);
    phone.ports.network.setOnline(true);

    await phone.tap('Retry');

    expect(await phone.see('What’s your name?')).toBeOnTheScreen();
  });

  test('someone asked for a name can go back to use another address', async () => {
    const { phone, code } = await aPhoneAskedForItsCode();
    await phone.type('Six-digit code', code);
    await phone.see('What’s your name?');

    await phone.tap('Use another address');

    expect(await phone.see('Send code')).toBeOnTheScreen();
  });

  test('an error is spoken to a screen reader', async () => {
    const { phone, wrongCode } = await aPhoneAskedForItsCode();
    const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await phone.type('Six-digit code', wrongCode);

    expect(await waitFor(() => speak.mock.lastCall?.[0])).toMatch(/That code is wrong/);
  });

  test('offline shows the banner', async () => {
    const phone = await aPhone();

    phone.ports.network.setOnline(false);

    expect(await phone.see('You’re offline. Connect to sign in.')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  async function aSignedInPhone() {
    const user = await aUser(server);
    const phone = await aPhone(user);
    await phone.see('No recordings yet');
    return { phone, user };
  }

  test('it survives a relaunch', async () => {
    const { phone, user } = await aSignedInPhone();
    await phone.kill();
    await aRecording(server, user, { title: 'Made meanwhile' });

    phone.launch();

    expect(await phone.see('Made meanwhile')).toBeOnTheScreen();
  });

  test('its tokens are in the keychain alone', async () => {
    const { phone } = await aSignedInPhone();

    const refreshToken = phone.runtime.backend.auth.currentUser?.refreshToken;

    expect(JSON.stringify(phone.ports.keychain.items)).toContain(refreshToken);
    expect(JSON.stringify(phone.ports.storage.items)).not.toContain(refreshToken);
  });

  test('an expired token is refreshed unseen', async () => {
    const { phone, user } = await aSignedInPhone();
    await phone.kill();
    phone.expireIdToken();
    await aRecording(server, user, { title: 'Made meanwhile' });

    phone.launch();

    expect(await phone.see('Made meanwhile')).toBeOnTheScreen();
  });

  test('a refused refresh returns to Sign-in', async () => {
    const { phone, user } = await aSignedInPhone();
    await phone.kill();
    phone.expireIdToken();
    await server.auth.updateUser(user.uid, { disabled: true });

    phone.launch();

    expect(await phone.see('Send code')).toBeOnTheScreen();
  });

  test('a keychain that can’t be read leads to Sign-in', async () => {
    const { phone } = await aSignedInPhone();
    await phone.kill();
    jest.spyOn(phone.ports.keychain, 'getItem').mockRejectedValue(new Error('The key is lost'));

    phone.launch();

    expect(await phone.see('Send code')).toBeOnTheScreen();
  });

  test('the Library opens on a phone whose storage is full', async () => {
    const { phone, user } = await aSignedInPhone();
    await phone.kill();
    await aRecording(server, user, { title: 'Made meanwhile' });
    jest.spyOn(phone.ports.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    phone.launch();

    expect(await phone.see('Made meanwhile')).toBeOnTheScreen();
  });

  test('a reinstall starts signed out, though the keychain was kept', async () => {
    const { phone } = await aSignedInPhone();
    await phone.kill();
    await phone.ports.storage.removeMany(await phone.ports.storage.getAllKeys());

    phone.launch();

    expect(await phone.see('Send code')).toBeOnTheScreen();
  });
});
