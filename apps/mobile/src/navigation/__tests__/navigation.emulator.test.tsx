import {
  aCreatorsPhone,
  openRecorder,
  playedOnLink,
  recordFor,
} from '../../../../../dev/testing/app/capture-steps';
import { aPhone } from '../../../../../dev/testing/app/phone';
import { signUp } from '../../../../../dev/testing/app/sign-in-steps';
import { aRecording } from '../../../../../dev/testing/builders';
import { localServer } from '../../../../../dev/testing/server';
import { aUser, uniqueEmail } from '../../../../../dev/testing/users';

const server = localServer();

describe('links', () => {
  test('a link opened while signed out is shown after signing up', async () => {
    const { shareUrl } = await aRecording(server, await aUser(server), { title: 'Sent to me' });
    const phone = await aPhone();

    phone.ports.links.open(shareUrl);
    await signUp(phone, uniqueEmail(), 'Sam Sample');

    expect(await phone.see('Sent to me')).toBeOnTheScreen();
  });

  test('a link does not open under a question of the screen before', async () => {
    const { shareUrl } = await aRecording(server, await aUser(server), { title: 'Sent to me' });
    const phone = await aPhone(await aUser(server));
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.see('Sign out?');

    phone.ports.links.open(shareUrl);

    await phone.see('Sent to me');
    expect(phone.front.getAllByText('Sent to me')[0]).toBeOnTheScreen();
  });

  test('a link that launches the app opens its recording', async () => {
    const { shareUrl } = await aRecording(server, await aUser(server), { title: 'Sent to me' });
    const phone = await aPhone(await aUser(server));
    await phone.kill();

    phone.ports.links.open(shareUrl);
    phone.launch();

    expect(await phone.see('Sent to me')).toBeOnTheScreen();
  });
});

describe('a crash in a screen', () => {
  afterEach(() => jest.restoreAllMocks());

  /** An offline phone with a take in its queue, whose camera then breaks the Recorder. */
  async function aCrashedPhone() {
    const phone = await aCreatorsPhone();
    await openRecorder(phone, 'Screen');
    phone.ports.network.setOnline(false);
    const takeId = await recordFor(phone, 4);
    await phone.tap('Stop');
    await phone.see(/Your link will appear/);
    await phone.tap('Back');

    jest.spyOn(console, 'error').mockImplementation();
    phone.ports.camera.Preview = () => {
      throw new Error('The preview broke');
    };
    await openRecorder(phone, 'Camera');
    await phone.see('Something went wrong');
    return { phone, takeId };
  }

  test('it offers a way back to the Library', async () => {
    const { phone } = await aCrashedPhone();

    await phone.tap('Back to Library');

    expect(await phone.see('My Caps')).toBeOnTheScreen();
  });

  test('it leaves the queue to finish its uploads', async () => {
    const { phone, takeId } = await aCrashedPhone();

    phone.ports.network.setOnline(true);

    expect((await playedOnLink(takeId)).frames).toHaveLength(4 * 30);
  });
});
