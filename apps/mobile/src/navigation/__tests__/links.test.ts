import { destinationOf } from '../links';

const shareSlug = 'Ab3dEf7hIj';

test.each([
  `https://video.example/s/${shareSlug}`,
  `https://video.example/s/${shareSlug}/`,
  `https://video.example/s/${shareSlug}?utm_source=chat#top`,
  `https://video.example/s/${shareSlug}?t=soon`,
  `showfinch://s/${shareSlug}`,
])('%s opens the Player at the start', (url) => {
  expect(destinationOf(url)).toEqual({ name: 'Player', params: { shareSlug } });
});

test.each([
  ['?t=42', 42_000],
  ['?t=1.5', 1500],
  ['?from=chat&t=42', 42_000],
])('%s starts the Player at its moment', (query, startMs) => {
  expect(destinationOf(`showfinch://s/${shareSlug}${query}`)?.params).toEqual({
    shareSlug,
    startMs,
  });
});

test('the live indicator’s link opens Detail', () => {
  expect(destinationOf('showfinch://recording/abc123')).toEqual({
    name: 'RecordingDetail',
    params: { recordingId: 'abc123' },
  });
});

test('a link that is not to a recording opens nothing', () => {
  expect(destinationOf('https://video.example/')).toBeNull();
});
