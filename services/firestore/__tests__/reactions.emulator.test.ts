import { REACTION_EMOJI, reactionId } from '@showfinch/contracts';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { MOMENT_MS, NOBODY, setUpWorld, TEAM, whoCan } from './world';

setUpWorld('reactions');

const react = (fields, id?) => (db, me) => {
  const reaction = { recordingId: 'shared', userId: me, emoji: '👍', timestampMs: 7999, ...fields };
  const { userId, emoji, timestampMs } = reaction;
  const path = `recordings/shared/reactions/${id ?? reactionId(userId, emoji, timestampMs)}`;
  return setDoc(doc(db, path), reaction);
};

const takeBack = (db, person) =>
  deleteDoc(doc(db, 'recordings/shared/reactions', reactionId(person, '👍', MOMENT_MS)));

test.each(REACTION_EMOJI)(
  'only the owner and members of the space react with %s',
  async (emoji) => {
    expect(await whoCan(react({ emoji }))).toEqual(TEAM);
  },
);

test('another emoji may follow in the same second', async () => {
  expect(await whoCan(react({ emoji: '🎉', timestampMs: MOMENT_MS }))).toEqual(TEAM);
});

test.each([
  ['an identical reaction again', { timestampMs: MOMENT_MS }],
  ['the same emoji again within its second', { timestampMs: MOMENT_MS + 1 }],
  ["a reaction in another's name", { userId: 'stranger' }],
  ['text in place of an emoji', { emoji: 'hello' }],
  ['a moment before the start', { timestampMs: -1000 }],
  ['a reaction that names another recording', { recordingId: 'of-owner' }],
  ['an unknown field', { weight: 100 }],
])('nobody sends %s', async (_, fields) => {
  expect(await whoCan(react(fields))).toEqual(NOBODY);
});

test('nobody repeats a reaction under an id of their choosing', async () => {
  expect(await whoCan(react({ timestampMs: MOMENT_MS }, 'again'))).toEqual(NOBODY);
});

test('only members take back their own reaction', async () => {
  expect(await whoCan(takeBack)).toEqual(TEAM);
});

test("nobody takes back another's reaction", async () => {
  expect(await whoCan((db) => takeBack(db, 'removed'))).toEqual(NOBODY);
});
