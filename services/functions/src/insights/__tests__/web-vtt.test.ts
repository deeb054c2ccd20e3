import { toWebVtt } from '../web-vtt';

test('cues are timed to the millisecond, past an hour too', () => {
  const vtt = toWebVtt([
    { startMs: 64, endMs: 3072, text: 'Hello.' },
    { startMs: 3_723_004, endMs: 3_725_000, text: 'Goodbye.' },
  ]);

  expect(vtt).toBe(
    'WEBVTT\n\n00:00:00.064 --> 00:00:03.072\nHello.\n\n01:02:03.004 --> 01:02:05.000\nGoodbye.\n',
  );
});

test('markup, arrows and blank lines in speech stay text', () => {
  const vtt = toWebVtt([{ startMs: 0, endMs: 1000, text: 'R&D <b>\n\n--> done' }]);

  expect(vtt).toContain('\nR&amp;D &lt;b&gt; --&gt; done\n');
});
