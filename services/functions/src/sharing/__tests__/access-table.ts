/** Each kind of viewer: whether the recording is in a space, and who of the people opens it. */
export const VIEWERS = {
  'its owner': { inSpace: true, among: ({ owner }) => owner },
  'a member of its space': { inSpace: true, among: ({ member }) => member },
  'another member of its organization': { inSpace: false, among: ({ member }) => member },
  'a member of another organization': { inSpace: true, among: ({ outsider }) => outsider },
  'someone signed out': { inSpace: true, among: () => null },
};

/** The viewer, the visibility, the password, and what `openRecording` answers. */
export const ACCESS_TABLE = [
  ['its owner', 'public', null, 'plays'],
  ['its owner', 'public', 'abcd', 'plays'],
  ['its owner', 'private', null, 'plays'],
  ['its owner', 'private', 'abcd', 'plays'],
  ['a member of its space', 'public', null, 'plays'],
  ['a member of its space', 'public', 'abcd', 'plays'],
  ['a member of its space', 'private', null, 'plays'],
  ['a member of its space', 'private', 'abcd', 'plays'],
  ['another member of its organization', 'public', null, 'plays'],
  ['another member of its organization', 'public', 'abcd', 'plays'],
  ['another member of its organization', 'private', null, 'privateRecording'],
  ['another member of its organization', 'private', 'abcd', 'passwordRequired'],
  ['a member of another organization', 'public', null, 'plays'],
  ['a member of another organization', 'public', 'abcd', 'passwordRequired'],
  ['a member of another organization', 'private', null, 'privateRecording'],
  ['a member of another organization', 'private', 'abcd', 'passwordRequired'],
  ['someone signed out', 'public', null, 'plays'],
  ['someone signed out', 'public', 'abcd', 'passwordRequired'],
  ['someone signed out', 'private', null, 'privateRecording'],
  ['someone signed out', 'private', 'abcd', 'passwordRequired'],
];
