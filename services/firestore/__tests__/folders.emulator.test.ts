import { MAX_NAME_LENGTH } from '@showfinch/contracts';
import { addDoc, collection, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { ACCOUNTS, IN_DESIGN, NOBODY, OWNER, setUpWorld, TEAM, whoCan } from './world';

setUpWorld('folders');

const createFolder = (fields) => (db, me) =>
  addDoc(collection(db, 'folders'), {
    ownerId: me,
    orgId: null,
    spaceId: null,
    name: 'n'.repeat(MAX_NAME_LENGTH),
    createdAt: serverTimestamp(),
    ...fields,
  });

const rename = (db, id) => updateDoc(doc(db, 'folders', id), { name: 'Renamed' });

test('everyone with an account creates a folder in My Caps', async () => {
  expect(await whoCan(createFolder({}))).toEqual(ACCOUNTS);
});

test('only members create a folder in a space', async () => {
  expect(await whoCan(createFolder(IN_DESIGN))).toEqual(TEAM);
});

test("nobody creates a folder in another's name", async () => {
  expect(await whoCan(createFolder({ ownerId: 'owner' }))).toEqual(OWNER);
});

test.each([
  ['with a blank name', { name: ' ' }],
  ['with too long a name', { name: 'n'.repeat(MAX_NAME_LENGTH + 1) }],
  ["in another organization's space", { orgId: 'globex', spaceId: 'design' }],
  ['in a space that does not exist', { orgId: 'acme', spaceId: 'gone' }],
  ['in My Caps that names an organization', { orgId: 'acme' }],
  ['with a date of their choosing', { createdAt: new Date(0) }],
  ['with an unknown field', { pinned: true }],
])('nobody creates a folder %s', async (_, fields) => {
  expect(await whoCan(createFolder(fields))).toEqual(NOBODY);
});

test('everyone with an account renames their folder in My Caps', async () => {
  expect(await whoCan((db, me) => rename(db, `of-${me}`))).toEqual(ACCOUNTS);
});

test('only its owner renames a folder in a space', async () => {
  expect(await whoCan((db) => rename(db, 'shared-by-owner'))).toEqual(OWNER);
});

test('a removed member no longer renames the folder that they made in a space', async () => {
  expect(await whoCan((db, me) => rename(db, `shared-by-${me}`))).toEqual(TEAM);
});

test('a teammate cannot take a folder over', async () => {
  const claim = (db) => updateDoc(doc(db, 'folders/shared-by-owner'), { ownerId: 'teammate' });
  expect(await whoCan(claim)).toEqual(NOBODY);
});

test.each([{ name: '' }, { spaceId: 'sales' }, { pinned: true }])(
  'nobody changes a folder by %j',
  async (change) => {
    const attempt = (db) => updateDoc(doc(db, 'folders/shared-by-owner'), change);
    expect(await whoCan(attempt)).toEqual(NOBODY);
  },
);
