import { aSpace, aTeam } from '../../testing/builders';
import { aStoredRecording } from '../../testing/stored-recording';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async changes(stage) {
    const { orgId, spaceId, owner } = await aTeam(stage.server);
    await aSpace(stage.server, orgId, HARD_TEXT.longName);
    const { id } = await aStoredRecording(stage.server, owner, { orgId, spaceId });
    await stage.signIn(owner);
    await stage.openLink(`showfinch://recording/${id}`);
    await stage.tap('Share settings');
    await stage.shoot('share-settings');

    await stage.type('New password', 'abcd');
    await stage.breakFunctions();
    await stage.tap('Save');
    await stage.see(/Something went wrong/);
    await stage.shoot('share-settings-error');

    await stage.mend();
    await stage.tap('Save');
    await stage.see('A password is set');
    await stage.tap('Private');
    await stage.shoot('share-settings-keep-password');

    await stage.goOffline();
    await stage.tap('Keep password');
    await stage.shoot('share-settings-offline');

    await stage.mend();
    await stage.stall('functions');
    await stage.tap('Private');
    await stage.tap('Keep password');
    await stage.shoot('share-settings-saving');
  },
};
