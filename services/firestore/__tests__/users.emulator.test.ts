import { MAX_NAME_LENGTH } from '@showfinch/contracts';
import { doc, updateDoc } from 'firebase/firestore';
import { ACCOUNTS, NOBODY, OWNER, setUpWorld, whoCan } from './world';

setUpWorld('users');

const changeOwnUser = (change) => (db, me) => updateDoc(doc(db, 'users', me), change);
const changeOwnItem = (change) => (db, me) => updateDoc(doc(db, `users/${me}/inbox/item`), change);

test('everyone with an account changes their own name', async () => {
  const displayName = 'n'.repeat(MAX_NAME_LENGTH);
  expect(await whoCan(changeOwnUser({ displayName }))).toEqual(ACCOUNTS);
});

test("nobody changes another's name", async () => {
  const rename = (db) => updateDoc(doc(db, 'users/owner'), { displayName: 'Renamed' });
  expect(await whoCan(rename)).toEqual(OWNER);
});

test.each([
  ['a blank name', { displayName: '  ' }],
  ['an invisible name', { displayName: '\u200b\u2060\n' }],
  ['too long a name', { displayName: 'n'.repeat(MAX_NAME_LENGTH + 1) }],
  ['a name that is not text', { displayName: ['Sam'] }],
  ['another address', { email: 'invited@example.test' }],
  ['a plan', { plan: 'pro' }],
])('nobody gives themselves %s', async (_, change) => {
  expect(await whoCan(changeOwnUser(change))).toEqual(NOBODY);
});

test('everyone with an account marks their own inbox item as read', async () => {
  expect(await whoCan(changeOwnItem({ read: true }))).toEqual(ACCOUNTS);
});

test("nobody marks another's inbox item as read", async () => {
  const mark = (db) => updateDoc(doc(db, 'users/owner/inbox/item'), { read: true });
  expect(await whoCan(mark)).toEqual(OWNER);
});

test.each([{ kind: 'reply' }, { read: 'yes' }, { read: true, note: 'mine' }])(
  'nobody changes an inbox item by %j',
  async (change) => {
    expect(await whoCan(changeOwnItem(change))).toEqual(NOBODY);
  },
);
