import { MAX_TITLE_LENGTH } from '@showfinch/contracts';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { ACCOUNTS, NOBODY, OWNER, setUpWorld, whoCan } from './world';

setUpWorld('recordings');

const change = (db, id, fields) =>
  updateDoc(doc(db, 'recordings', id), { updatedAt: serverTimestamp(), ...fields });

test('only its owner retitles a recording', async () => {
  const title = 't'.repeat(MAX_TITLE_LENGTH);
  expect(await whoCan((db) => change(db, 'shared', { title }))).toEqual(OWNER);
});

test('a deleted account no longer retitles its own recording', async () => {
  expect(await whoCan((db, me) => change(db, `of-${me}`, { title: 'New' }))).toEqual(ACCOUNTS);
});

test.each([
  ["into a teammate's folder in its space", 'shared', 'shared-by-teammate'],
  ['of My Caps into a folder of My Caps', 'of-owner', 'of-owner'],
  ['out of its folder', 'filed', null],
])('only its owner moves a recording %s', async (_, id, folderId) => {
  expect(await whoCan((db) => change(db, id, { folderId }))).toEqual(OWNER);
});

test.each([
  ['into a folder of another space', 'shared', 'in-sales'],
  ['of a space into a folder of My Caps', 'shared', 'of-owner'],
  ['of My Caps into a folder of a space', 'of-owner', 'shared-by-owner'],
  ["into another's folder of My Caps", 'of-owner', 'of-teammate'],
  ['into a folder that does not exist', 'shared', 'gone'],
])('nobody moves a recording %s', async (_, id, folderId) => {
  expect(await whoCan((db) => change(db, id, { folderId }))).toEqual(NOBODY);
});

test.each([
  ['a blank title', ' \n'],
  ['too long a title', 't'.repeat(MAX_TITLE_LENGTH + 1)],
])('nobody gives a recording %s', async (_, title) => {
  expect(await whoCan((db) => change(db, 'shared', { title }))).toEqual(NOBODY);
});

test.each(
  Object.entries({
    status: 'ready',
    viewCount: 1000,
    commentCount: 1000,
    reactionCount: 1000,
    ownerId: 'teammate',
    orgId: 'globex',
    spaceId: 'sales',
    visibility: 'private',
    hasPassword: false,
    shareSlug: 'chosenSlug',
    playbackKey: 'recordings/other/video.mp4',
    version: 2,
    updatedAt: new Date(0),
    unknownField: true,
  }),
)("nobody writes a recording's %s", async (field, value) => {
  expect(await whoCan((db) => change(db, 'shared', { [field]: value }))).toEqual(NOBODY);
});
