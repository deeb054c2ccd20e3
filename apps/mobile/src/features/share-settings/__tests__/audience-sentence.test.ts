import { audienceSentence } from '../audience-sentence';

const OTHERS = 'Anyone else needs the link and the password.';
const PLACES = {
  'a space': { orgId: 'acme', spaceId: 'general' },
  'My Caps': { orgId: 'acme', spaceId: null },
  'no organization': { orgId: null, spaceId: null },
};

test.each([
  ['public', false, 'a space', 'Anyone with the link can watch.'],
  ['public', true, 'My Caps', `Members of Acme can watch. ${OTHERS}`],
  ['public', true, 'no organization', `You can watch. ${OTHERS}`],
  ['private', false, 'a space', 'Only members of Acme can watch.'],
  ['private', false, 'My Caps', 'Only you can watch.'],
  ['private', true, 'a space', `Members of Acme can watch. ${OTHERS}`],
  ['private', true, 'My Caps', `You can watch. ${OTHERS}`],
])('%s, password %p, in %s: %s', (visibility, hasPassword, place, sentence) => {
  expect(audienceSentence({ visibility, hasPassword, ...PLACES[place] }, 'Acme')).toBe(sentence);
});
