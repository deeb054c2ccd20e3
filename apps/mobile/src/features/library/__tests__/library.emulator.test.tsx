import { recordings } from '@showfinch/functions/src/core/collections';
import { fireEvent } from '@testing-library/react-native';
import { FlatList, Image } from 'react-native';
import { call } from '../../../../../../dev/testing/api';
import { aPhone, type Phone } from '../../../../../../dev/testing/app/phone';
import { addMember, aRecording, aSpace, aTeam } from '../../../../../../dev/testing/builders';
import { localServer } from '../../../../../../dev/testing/server';
import { waitFor } from '../../../../../../dev/testing/wait-for';
import { PAGE_SIZE } from '../../../services/page-size';

const server = localServer();

const gridOf = (phone: Phone) => phone.view.UNSAFE_getByType(FlatList);

/** A member's phone, showing a space that holds one recording by the owner. */
async function aPhoneInASpace() {
  const team = await aTeam(server);
  const { owner, member, orgId, spaceId } = team;
  const recording = await aRecording(server, owner, { title: 'Roadmap', orgId, spaceId });
  const phone = await aPhone(member);
  await phone.tap('General');
  await phone.see('Roadmap');
  return { ...team, phone, recording };
}

describe('the grid', () => {
  test('a card in a space shows its length, maker, age and counts', async () => {
    const { phone } = await aPhoneInASpace();

    const card = phone.view.getByRole('button', { name: 'Roadmap' });

    expect(card).toHaveTextContent(['1:00', 'Roadmap', 'Olive Owner', 'Just now', 0, 0].join(''));
  });

  test('a card’s age is right after hours in the background', async () => {
    const { phone } = await aPhoneInASpace();
    await phone.ports.clock.advance(3.5 * 3_600_000);

    phone.ports.foreground.enter();

    expect(await phone.see('3h ago', 5000)).toBeOnTheScreen();
  });

  test('a card gets a signed URL for its thumbnail', async () => {
    const { phone, recording } = await aPhoneInASpace();

    const picture = await waitFor(() => phone.view.UNSAFE_queryByType(Image));

    expect(picture.props.source.uri).toContain(recording.thumbnailKey);
  });

  test('a change on the server shows without a refresh', async () => {
    const { phone, recording } = await aPhoneInASpace();

    await recordings(server.db).doc(recording.id).update({ title: 'Renamed' });

    expect(await phone.see('Renamed')).toBeOnTheScreen();
  });

  test('pulling down spins until the server has answered', async () => {
    const { phone } = await aPhoneInASpace();

    fireEvent(gridOf(phone), 'refresh');

    expect(gridOf(phone).props.refreshing).toBe(true);
    await waitFor(() => !gridOf(phone).props.refreshing);
  });

  test('reaching the end of the first page loads the rest', async () => {
    const { owner } = await aTeam(server);
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => aRecording(server, owner)));
    const phone = await aPhone(owner);
    await phone.see('Sample recording');
    expect(gridOf(phone).props.data).toHaveLength(PAGE_SIZE);

    fireEvent(gridOf(phone), 'endReached');

    await waitFor(() => gridOf(phone).props.data.length === PAGE_SIZE + 1);
  });
});

describe('offline', () => {
  test('a launch shows the cached list under a banner', async () => {
    const { phone } = await aPhoneInASpace();
    phone.ports.network.setOnline(false);

    await phone.relaunch();

    expect(await phone.see('Roadmap')).toBeOnTheScreen();
    expect(await phone.see(/You’re offline/)).toBeOnTheScreen();
  });

  test('the cached list draws before any network reply', async () => {
    const { phone } = await aPhoneInASpace();
    await phone.kill();
    phone.radio.stall();

    phone.launch();

    expect(await phone.see('Roadmap', 10_000)).toBeOnTheScreen();
  });

  test('a list that gets no reply says so instead of spinning on', async () => {
    const { member } = await aTeam(server);
    const phone = await aPhone(member);
    await phone.see('General');
    phone.radio.stall();

    await phone.tap('General');

    expect(await phone.see(/can’t reach its server/)).toBeOnTheScreen();
  });

  test('the list catches up when the network returns', async () => {
    const { phone, owner, orgId, spaceId } = await aPhoneInASpace();
    phone.ports.network.setOnline(false);
    await aRecording(server, owner, { title: 'Made meanwhile', orgId, spaceId });

    phone.ports.network.setOnline(true);

    expect(await phone.see('Made meanwhile')).toBeOnTheScreen();
  });

  test('signing out removes the cached lists', async () => {
    const { phone } = await aPhoneInASpace();

    await phone.runtime.backend.auth.signOut();

    await phone.see('Send code');
    expect(JSON.stringify(phone.ports.storage.items)).not.toContain('Roadmap');
  });
});

describe('spaces', () => {
  test('the switcher moves to a space of another organization', async () => {
    const { phone, member } = await aPhoneInASpace();
    const { owner, orgId } = await aTeam(server, 'Other Team');
    const spaceId = await aSpace(server, orgId, 'Research');
    await aRecording(server, owner, { title: 'Interview', orgId, spaceId });
    await addMember(server, orgId, member);

    await phone.tap('Switch organization or space');
    await phone.tap('Research');

    await phone.see('Interview');
    expect(phone.texts).not.toContain('Roadmap');
  });

  test('the chosen space survives a relaunch', async () => {
    const { phone } = await aPhoneInASpace();

    await phone.relaunch();

    await phone.see('Roadmap');
    expect(phone.view.getByRole('button', { name: 'General' })).toBeSelected();
  });

  test('a removed member lands in My Caps, with the team’s cached list gone', async () => {
    const { phone, owner, member, orgId } = await aPhoneInASpace();

    await call('removeMember', { orgId, userId: member.uid }, owner);

    await phone.see('No recordings yet');
    expect(phone.view.getByRole('button', { name: 'My Caps' })).toBeSelected();
    expect(JSON.stringify(phone.ports.storage.items)).not.toContain('Roadmap');
  });
});
