import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { emailOf, IN_DESIGN, NOBODY, setUpWorld, whoCan } from './world';

setUpWorld('server-only', beforeAll);

describe.each([
  'signInCodes',
  'rateLimits',
  'searchIndex',
  'accountDeletions',
  'deletedRecordings',
  'recordings/shared/secrets',
  'recordings/shared/upload',
  'recordings/shared/retiredFiles',
  'recordings/shared/edits',
  'recordings/shared/insights',
  'recordings/shared/views',
  'recordings/shared/dailyViews',
])('%s', (path) => {
  test('is read by no client', async () => {
    expect(await whoCan((db) => getDoc(doc(db, path, 'any')))).toEqual(NOBODY);
  });

  test('is listed by no client', async () => {
    expect(await whoCan((db) => getDocs(collection(db, path)))).toEqual(NOBODY);
  });

  test('is written by no client', async () => {
    expect(await whoCan((db, me) => setDoc(doc(db, path, me), { ownerId: me }))).toEqual(NOBODY);
  });
});

test.each([
  [
    'an account',
    (me) => [`users/${me}`, { email: emailOf('owner'), displayName: me, plan: 'pro' }],
  ],
  ['an organization', (me) => [`organizations/${me}`, { name: 'Mine' }]],
  ['a space', (me) => [`spaces/${me}`, { orgId: 'acme', name: 'Mine' }]],
  ['an invitation', (me) => [`invitations/${me}`, { orgId: 'acme', email: emailOf(me) }]],
  ['a recording', (me) => [`recordings/${me}`, { ownerId: me, ...IN_DESIGN, title: 'Mine' }]],
  ['an item of their own inbox', (me) => [`users/${me}/inbox/new`, { read: false }]],
  ["an item of another's inbox", (me) => [`users/teammate/inbox/${me}`, { read: false }]],
])('no client creates %s', async (_, documentOf) => {
  const create = (db, me) => {
    const [path, data] = documentOf(me);
    return setDoc(doc(db, path), data);
  };
  expect(await whoCan(create)).toEqual(NOBODY);
});

test('a deleted account cannot bring itself back', async () => {
  const restore = (db) =>
    setDoc(doc(db, 'users/deleted'), { email: emailOf('deleted'), displayName: 'Back' });
  expect(await whoCan(restore)).toEqual(NOBODY);
});

test.each(['member', 'owner'])('nobody gives themselves the role of %s', async (role) => {
  const join = (db, me) =>
    setDoc(doc(db, `memberships/acme_${me}`), { orgId: 'acme', userId: me, role });
  expect(await whoCan(join)).toEqual(NOBODY);
});

test.each([
  ['organizations/acme', { name: 'Renamed' }],
  ['organizations/acme', { plan: 'pro' }],
  ['memberships/acme_teammate', { role: 'owner' }],
  ['spaces/design', { name: 'Renamed' }],
  ['invitations/to-stranger', { email: emailOf('removed') }],
])('no client changes %s by %j', async (path, change) => {
  expect(await whoCan((db) => updateDoc(doc(db, path), change))).toEqual(NOBODY);
});

test.each([
  'users/owner',
  'users/owner/inbox/item',
  'organizations/acme',
  'memberships/acme_teammate',
  'spaces/design',
  'invitations/to-stranger',
  'folders/of-owner',
  'recordings/shared',
  'recordings/shared/comments/by-owner',
])('no client removes %s', async (path) => {
  expect(await whoCan((db) => deleteDoc(doc(db, path)))).toEqual(NOBODY);
});
