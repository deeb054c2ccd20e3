import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore';
import { ACCOUNTS, emailOf, IN_DESIGN, NOBODY, OWNER, setUpWorld, TEAM, whoCan } from './world';

setUpWorld('reading', beforeAll);

function list(db, path, filters = {}) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(db, path), ...constraints));
}

test.each([
  ['users/owner', OWNER],
  ['users/owner/inbox/item', OWNER],
  ['organizations/acme', TEAM],
  ['memberships/acme_owner', TEAM],
  ['spaces/design', TEAM],
  ['invitations/to-stranger', ['owner', 'stranger']],
  ['folders/of-owner', OWNER],
  ['folders/shared-by-owner', TEAM],
  ['recordings/of-owner', OWNER],
  ['recordings/shared', TEAM],
  ['recordings/shared/comments/by-removed', TEAM],
  ['recordings/shared/reactions/removed_👍_42', TEAM],
])('%s is read by %j', async (path, readers) => {
  expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(readers);
});

test.each([
  ['users/owner/inbox', {}, OWNER],
  ['memberships', { userId: 'owner' }, OWNER],
  ['memberships', { orgId: 'acme' }, TEAM],
  ['spaces', { orgId: 'acme' }, TEAM],
  ['invitations', { orgId: 'acme' }, OWNER],
  ['invitations', { email: emailOf('stranger') }, ['stranger']],
  ['folders', { ownerId: 'owner', spaceId: null }, OWNER],
  ['folders', IN_DESIGN, TEAM],
  ['recordings', { ownerId: 'owner' }, OWNER],
  ['recordings', { ownerId: 'owner', folderId: 'of-owner' }, OWNER],
  ['recordings', IN_DESIGN, TEAM],
  ['recordings', { ...IN_DESIGN, folderId: 'shared-by-owner' }, TEAM],
  ['recordings', { orgId: 'acme' }, NOBODY],
  ['recordings', { orgId: 'acme', spaceId: null }, NOBODY],
  ['recordings', { visibility: 'public' }, NOBODY],
  ['recordings/shared/comments', {}, TEAM],
  ['recordings/shared/reactions', {}, TEAM],
  ['recordings/of-owner/comments', {}, OWNER],
  ['recordings/of-owner/reactions', {}, OWNER],
])('%s where %j is listed by %j', async (path, filters, readers) => {
  expect(await whoCan((db) => list(db, path, filters))).toEqual(readers);
});

test.each([
  'users',
  'organizations',
  'memberships',
  'spaces',
  'invitations',
  'folders',
  'recordings',
])('nobody lists all %s', async (path) => {
  expect(await whoCan((db) => list(db, path))).toEqual(NOBODY);
});

test.each(['inbox', 'comments', 'reactions'])(
  'nobody lists %s across their parents',
  async (name) => {
    expect(await whoCan((db) => getDocs(collectionGroup(db, name)))).toEqual(NOBODY);
  },
);

test('a deleted account no longer lists its own recordings', async () => {
  expect(await whoCan((db, me) => list(db, 'recordings', { ownerId: me }))).toEqual(ACCOUNTS);
});

test('a deleted account no longer lists its own inbox', async () => {
  expect(await whoCan((db, me) => list(db, `users/${me}/inbox`))).toEqual(ACCOUNTS);
});

test('a deleted account can learn that its user document is gone', async () => {
  expect(await whoCan((db, me) => getDoc(doc(db, 'users', me)))).toContain('deleted');
});

test('any account can learn that a recording does not exist', async () => {
  expect(await whoCan((db) => getDoc(doc(db, 'recordings/not-made-yet')))).toEqual(ACCOUNTS);
});
