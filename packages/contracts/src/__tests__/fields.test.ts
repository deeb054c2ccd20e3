import { emailSchema, MAX_NAME_LENGTH, nameSchema } from '../fields';

test.each([
  ['a line break', 'Design\r\nteam\n', 'Design team'],
  ['odd spaces', '\u3000Design\u00a0\tteam', 'Design team'],
  ['a control character', 'Design\u0000', 'Design'],
  ['its accents apart, as macOS saves them', 'Cafe\u0301', 'Caf\u00e9'],
  ['an emoji cut in half', 'Party 🎉'.slice(0, -1), 'Party'],
  ['an emoji of joined parts', '👩\u200d💻', '👩\u200d💻'],
])('a name with %s is one clean line', (_, typed, clean) => {
  expect(nameSchema.validate(typed)).toEqual({ value: clean });
});

test('the length of a name is that of its clean form', () => {
  expect(nameSchema.validate('e\u0301'.repeat(MAX_NAME_LENGTH)).error).toBeUndefined();
});

test.each(['', ' \n', '\u200b', '\u200e \u2060'])('the blank name %j is refused', (name) => {
  expect(nameSchema.validate(name).error.message).toBe('invalidName');
});

test.each([
  ['capitals and a space', 'Sam@Example.test '],
  ['direction marks around it', '\u202asam@example.test\u202c'],
  ['a zero-width space after it', 'sam@example.test\u200b '],
  ['full-width letters', 'ｓａｍ＠ｅｘａｍｐｌｅ．ｔｅｓｔ'],
])('an address with %s is the plain address', (_, typed) => {
  expect(emailSchema.validate(typed)).toEqual({ value: 'sam@example.test' });
});
