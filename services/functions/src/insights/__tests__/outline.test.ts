import { THREE_TOPICS } from '../../../../../dev/testing/three-topics';
import { aTranscript } from '../../../../../dev/testing/transcript';
import { outlineOf } from '../text/outline';

const [CHECKOUT, HIRING, OFFICE] = THREE_TOPICS;
const outline = (texts, lineMs = 4000) => outlineOf(aTranscript(texts, lineMs));

describe('chapters', () => {
  test('each topic starts a chapter that is named after it', () => {
    expect(outline([...OFFICE, ...CHECKOUT, ...HIRING]).chapters).toEqual([
      { startMs: 0, title: 'Office move' },
      { startMs: 28_000, title: 'Checkout page' },
      { startMs: 56_000, title: 'Hiring plan' },
    ]);
  });

  test('a clip under a minute has none', () => {
    expect(outline(THREE_TOPICS.flat(), 2500).chapters).toEqual([]);
  });

  test('a recording on one topic has none', () => {
    expect(outline(HIRING, 20_000).chapters).toEqual([]);
  });

  test('a short aside gets none of its own', () => {
    const aside = Array(2).fill('Parrots, parrots and more parrots eat parrot seeds with parrots.');

    expect(outline([...CHECKOUT, ...aside, ...HIRING]).chapters).toHaveLength(2);
  });

  test('talk with no content has none', () => {
    expect(outline(Array(40).fill('Um, yeah, okay.')).chapters).toEqual([]);
  });

  test('a topic that comes back gets another title', () => {
    const { chapters } = outline([OFFICE, HIRING, OFFICE].flatMap((topic) => [...topic, ...topic]));

    expect(new Set(chapters.map(({ title }) => title)).size).toBe(3);
  });

  test('two hours that keep changing topic have no chapter under four minutes', () => {
    const minuteOn = (topic) => Array(4).fill(`The widget${topic} needs a new gadget${topic}.`);
    const minutes = Array.from({ length: 120 }, (_, topic) => minuteOn(topic));
    const starts = outline(minutes.flat(), 15_000).chapters.map(({ startMs }) => startMs);
    const lengths = starts.slice(1).map((startMs, index) => startMs - starts[index]);

    expect(lengths.length).toBeGreaterThan(0);
    expect(Math.min(...lengths)).toBeGreaterThan(4 * 60_000);
  });
});

describe('summary', () => {
  test('it is one of the speaker’s sentences from each topic, in order', () => {
    const { summary } = outline(THREE_TOPICS.flat());
    const picks = THREE_TOPICS.map((topic) => topic.find((text) => summary.includes(text)));

    expect(summary).toBe(picks.join(' '));
  });

  test('a sentence spoken over two lines is given whole', () => {
    const { summary } = outline(['When the payment fails,', 'The cart keeps its items.']);

    expect(summary).toBe('When the payment fails, the cart keeps its items.');
  });

  test('an unfinished sentence is left out', () => {
    expect(outline(['The payment form on the checkout page is']).summary).toBeNull();
  });

  test('a greeting alone has none', () => {
    expect(outline(['Hello everyone!', 'Okay, thanks.']).summary).toBeNull();
  });
});
