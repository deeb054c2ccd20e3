import { readAddresses } from '../pasted-addresses';

test.each([
  ['commas', 'ann@example.test,bo@example.test'],
  ['semicolons', 'ann@example.test; bo@example.test;'],
  ['spaces', ' ann@example.test\u00a0bo@example.test '],
  ['lines', 'ann@example.test\r\n\r\nbo@example.test\n'],
  ['a spreadsheet', 'Ann Lee\tann@example.test\nBo\tbo@example.test'],
  ['a mail header', 'To: Ann Lee <ann@example.test>, "Li, Bo" <bo@example.test>'],
  ['names that read like addresses', 'ann.lee <ann@example.test> "bo.li"<bo@example.test>'],
  ['a bare address before a named one', 'ann@example.test Bo <bo@example.test>'],
  ['a sentence', 'Please add ann@example.test and Bo (bo@example.test).'],
  ['a bulleted list', '- ann@example.test\n• bo@example.test'],
  ['links', '[Ann](mailto:ann@example.test) | mailto:bo@example.test'],
  ['quotes', `['ann@example.test', “bo@example.test”]`],
  ['CJK punctuation', 'ann＠example.test、bo@example.test，'],
  ['invisible marks', '\ufeff\u202aann@example.test\u202c, bo@example.test\u200b'],
  ['repeats and capitals', 'Ann@Example.test ann@example.test BO@example.test'],
])('addresses are found among %s', (_name, text) => {
  expect(readAddresses(text)).toEqual({
    emails: ['ann@example.test', 'bo@example.test'],
    mistyped: [],
  });
});

test('an apostrophe or a plus inside an address is kept', () => {
  expect(readAddresses("o'neil+work@example.test").emails).toEqual(["o'neil+work@example.test"]);
});

test.each(['bo@', 'bo@example', 'bo.example.test'])('%p is reported, not dropped', (typo) => {
  expect(readAddresses(`ann@example.test, ${typo}`).mistyped).toEqual([typo]);
});
