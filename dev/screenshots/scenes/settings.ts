import { call } from '../../testing/api';
import { addMember, aRecording, aSpace, aTeam } from '../../testing/builders';
import { aUser, uniqueEmail } from '../../testing/users';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async account(stage) {
    const { member } = await aTeam(stage.server);
    const other = await aTeam(stage.server, HARD_TEXT.longName);
    await call('inviteMembers', { orgId: other.orgId, emails: [member.email] }, other.owner);
    await stage.signIn(member);
    await stage.tap('Settings');
    await stage.see('Accept');
    await stage.shoot('settings');

    await stage.tap('Delete account');
    await stage.type('Type DELETE to confirm', 'DELETE');
    await stage.goOffline();
    await stage.tap('Delete my account');
    await stage.see(/can’t reach its server/);
    await stage.shoot('delete-account-offline');
  },

  async settingsNotLoaded(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await stage.see('General');
    await stage.relaunchUnanswered();
    await stage.tap('Settings');
    await stage.shoot('settings-loading');
    await stage.see('Retry');
    await stage.shoot('settings-error');
    await stage.goOffline();
    await stage.shoot('settings-offline');
  },

  async organizationNotLoaded(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await stage.tap('Settings');
    await stage.see('Owner');
    await stage.stall('firestore');
    await stage.tap('Owner');
    await stage.shoot('organization-loading');
    await stage.see('Retry');
    await stage.shoot('organization-error');
    await stage.goOffline();
    await stage.shoot('organization-offline');
  },

  async organization(stage) {
    const { server } = stage;
    const { orgId, spaceId, owner, member } = await aTeam(server);
    await addMember(server, orgId, await aUser(server, { displayName: HARD_TEXT.rightToLeft }));
    await aSpace(server, orgId, HARD_TEXT.longName);
    await aSpace(server, orgId, HARD_TEXT.cjk);
    await aRecording(server, member, { orgId, spaceId });
    await call('inviteMembers', { orgId, emails: [uniqueEmail()] }, owner);
    await stage.signIn(owner);
    await stage.tap('Settings');
    await stage.tap('Delete account');
    await stage.see('Your team needs an owner');
    await stage.shoot('delete-account-owner');

    await stage.tap('Transfer or delete');
    await stage.see('3 members');
    await stage.shoot('organization');

    await stage.tap('Invite people');
    await stage.type('E-mail addresses', 'Ann Sample <ann@example.test>; bo@example');
    await stage.tap('Send 1 invitation');
    await stage.shoot('organization-invite');
    await stage.tap('Cancel');

    await stage.tap('Remove Max Member');
    await stage.see(/Their 1 recording/);
    await stage.shoot('organization-remove');
    await stage.tap('Cancel');

    await stage.breakFunctions();
    await stage.tap('Transfer ownership');
    await stage.tap('Max Member');
    await stage.tap('Transfer');
    await stage.see(/Something went wrong/);
    await stage.shoot('organization-transfer-error');
  },
};
