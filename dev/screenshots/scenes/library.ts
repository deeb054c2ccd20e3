import { addMember, aRecording, aSpace, aTeam } from '../../testing/builders';
import { aFolder } from '../../testing/folders';
import { HARD_TEXT } from '../hard-text';
import type { Scenes } from '../stage';

export const scenes: Scenes = {
  async empty(stage) {
    await stage.signIn((await aTeam(stage.server)).owner);
    await stage.see('No recordings yet');
    await stage.shoot('library-empty');

    await stage.tap('Folders');
    await stage.see('No folders yet');
    await stage.shoot('folders-empty');

    await stage.tap('Back');
    await stage.stall('firestore');
    await stage.tap('General');
    await stage.shoot('library-loading');
    await stage.see('Retry');
    await stage.shoot('library-error');

    await stage.tap('Folders');
    await stage.shoot('folders-loading');
    await stage.goOffline();
    await stage.shoot('folders-offline');
    await stage.tap('Back');

    await stage.tap('New recording');
    await stage.shoot('library-add');
  },

  async hardText(stage) {
    const { server } = stage;
    const { owner, member, orgId, spaceId } = await aTeam(server, HARD_TEXT.longName);
    const inSpace = { orgId, spaceId, thumbnailKey: null };
    await addMember(server, (await aTeam(server, HARD_TEXT.cjk)).orgId, owner);
    await aSpace(server, orgId, HARD_TEXT.longName);
    await aFolder(server, owner, { orgId, spaceId, name: HARD_TEXT.longName });
    await aFolder(server, member, { orgId, spaceId, name: HARD_TEXT.rightToLeft });
    await aRecording(server, owner, { ...inSpace, status: 'failed', kind: 'importVideo' });
    await aRecording(server, owner, { ...inSpace, title: HARD_TEXT.cjk, status: 'processing' });
    await aRecording(server, member, { ...inSpace, title: HARD_TEXT.rightToLeft, kind: 'screen' });
    await aRecording(server, owner, {
      ...inSpace,
      title: HARD_TEXT.longTitle,
      visibility: 'private',
      durationMs: 3_723_000,
      viewCount: 12_480,
      commentCount: 512,
    });

    await stage.signIn(owner);
    await stage.tap('General');
    await stage.see(HARD_TEXT.rightToLeft);
    await stage.shoot('library-hard-text');

    await stage.tap('Folders');
    await stage.shoot('folders');
    await stage.breakFunctions();
    await stage.tap(/^Delete /);
    await stage.tap('Delete folder');
    await stage.see(/Something went wrong/);
    await stage.shoot('folders-delete-error');
    await stage.tap('Cancel');
    await stage.tap(/^Rename /);
    await stage.shoot('folders-rename');
    await stage.tap('Cancel');
    await stage.tap('Back');

    await stage.goOffline();
    await stage.shoot('library-offline');
    await stage.tap('Switch organization or space');
    await stage.shoot('library-switcher');
  },
};
