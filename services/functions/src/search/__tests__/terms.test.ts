import { queryTerms, spokenTerms, titleTerms } from '../terms';

const finds = (query, terms) =>
  queryTerms(query).length > 0 && queryTerms(query).every((term) => terms.includes(term));

test.each([
  ['ROADMAP', 'Q3 roadmap'],
  ['road', 'Q3 roadmap'],
  ['  roadmap,  q3 ', 'Q3 roadmap'],
  ['resume', 'Résumé tips'],
  ['résumé', 'Resume tips'],
  ['re\u0301sume\u0301', 'Résumé tips'],
  ['strasse', 'Neue Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İSTANBUL'],
  ['ΟΔΟΣ', 'οδοσήμανση'],
  ['ｄｅｍｏ', 'Demo'],
  ["sam's", 'Sam’s demo'],
  ['4032', 'IMG_4032.mov'],
  ['план', 'Планы на год'],
  ['مرحبا', 'مَرْحَبًا بالفريق'],
  ['बैठक', 'टीम की बैठक'],
  ['路线图', '第三季度产品路线图回顾'],
  ['图', '第三季度产品路线图回顾'],
  ['api', '新しいAPIのデザインレビュー'],
  ['レビュー', '新しいAPIのデザインレビュー'],
  ['회의', '주간 회의록'],
  ['❤', 'Thanks ❤️'],
])('"%s" finds the title "%s"', (query, title) => {
  expect(finds(query, titleTerms(title))).toBe(true);
});

test.each([
  ['map', 'Q3 roadmap'],
  ['q4 roadmap', 'Q3 roadmap'],
  ['线路', '产品路线图'],
  ['?!', 'Really?!'],
])('"%s" does not find the title "%s"', (query, title) => {
  expect(finds(query, titleTerms(title))).toBe(false);
});

test('the start of a spoken word finds nothing', () => {
  expect(finds('road', spokenTerms('Here is the roadmap.'))).toBe(false);
});
