import { DELETED_COMMENT, MAX_COMMENT_LENGTH } from '@showfinch/contracts';
import { addDoc, collection, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { MOMENT_MS, NOBODY, OWNER, setUpWorld, TEAM, whoCan } from './world';

setUpWorld('comments');

const post =
  (fields, recordingId = 'shared') =>
  (db, me) =>
    addDoc(collection(db, `recordings/${recordingId}/comments`), {
      recordingId,
      authorId: me,
      authorName: me,
      parentId: null,
      timestampMs: MOMENT_MS,
      body: 'Looks good',
      deleted: false,
      createdAt: serverTimestamp(),
      ...fields,
    });

const change = (db, id, fields) => updateDoc(doc(db, 'recordings/shared/comments', id), fields);

test.each([
  ['a comment', {}],
  ['a reply', { parentId: 'by-owner' }],
  ['a comment of several lines', { body: 'One.\n\nTwo.' }],
  ['a comment of the greatest length', { body: '字'.repeat(MAX_COMMENT_LENGTH) }],
])('only the owner and members of the space post %s', async (_, fields) => {
  expect(await whoCan(post(fields))).toEqual(TEAM);
});

test('only its owner comments on a recording that is in no space', async () => {
  expect(await whoCan(post({}, 'of-owner'))).toEqual(OWNER);
});

test('nobody comments on a recording that does not exist', async () => {
  expect(await whoCan(post({}, 'gone'))).toEqual(NOBODY);
});

test.each([{ authorId: 'owner' }, { authorName: 'owner' }])(
  'nobody else posts as %j',
  async (fields) => {
    expect(await whoCan(post(fields))).toEqual(OWNER);
  },
);

test.each([
  ['a reply to a reply', { parentId: 'reply' }],
  ['a reply to nothing', { parentId: 'gone' }],
  ['a reply at another moment than its root', { parentId: 'by-owner', timestampMs: 0 }],
  ['an empty body', { body: '' }],
  ['a blank body', { body: ' \n\t\u00a0\u3000' }],
  ['a body one character too long', { body: 'b'.repeat(MAX_COMMENT_LENGTH + 1) }],
  ['a moment before the start', { timestampMs: -1 }],
  ['a moment that is not a number', { timestampMs: '0:42' }],
  ['a comment that names another recording', { recordingId: 'of-owner' }],
  ['a comment that is already deleted', { deleted: true }],
  ['a date of their choosing', { createdAt: new Date(0) }],
  ['an unknown field', { pinned: true }],
])('nobody posts %s', async (_, fields) => {
  expect(await whoCan(post(fields))).toEqual(NOBODY);
});

test('only members delete their own comment', async () => {
  expect(await whoCan((db, me) => change(db, `by-${me}`, DELETED_COMMENT))).toEqual(TEAM);
});

test("not even the recording's owner deletes another's comment", async () => {
  expect(await whoCan((db) => change(db, 'by-removed', DELETED_COMMENT))).toEqual(NOBODY);
});

test.each([
  ['rewrites a comment', { body: 'Changed' }],
  ['deletes a comment and keeps its text', { ...DELETED_COMMENT, body: 'Anonymous' }],
  ['deletes a comment and moves it', { ...DELETED_COMMENT, timestampMs: 0 }],
])('nobody %s', async (_, fields) => {
  expect(await whoCan((db) => change(db, 'by-teammate', fields))).toEqual(NOBODY);
});
