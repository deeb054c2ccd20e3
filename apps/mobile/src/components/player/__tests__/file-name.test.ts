import { fileNameOf } from '../file-name';

const URL = 'https://store.example.test/recordings/a1/playback.mp4?signature=x.y';

test.each([
  ['Sprint review', 'Sprint review.mp4'],
  ['../Q3/Q4: "plans"?', 'Q3 Q4 plans.mp4'],
  ['新しい画面 レビュー', '新しい画面 レビュー.mp4'],
  ['🎉', 'Showfinch.mp4'],
])('the title %s is saved as %s', (title, fileName) => {
  expect(fileNameOf(title, URL)).toBe(fileName);
});

test('the longest title still fits the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(fileNameOf('語'.repeat(120), URL))).toBeLessThanOrEqual(255);
});
