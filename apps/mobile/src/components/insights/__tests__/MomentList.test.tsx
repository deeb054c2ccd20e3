import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import '../../../i18n';
import { MomentList } from '../MomentList';

const LINES = Array.from({ length: 1800 }, (_, line) => ({
  startMs: line * 1000,
  text: `Line ${line}`,
}));

function aTranscriptAtLine(line) {
  const playhead = createStore(() => ({ positionMs: line * 1000 }));
  render(
    <MomentList moments={LINES} variant="body" playhead={playhead} onSeek={() => undefined} />,
  );
  return playhead;
}

afterEach(() => screen.unmount());

test('a far line shows without the lines before it being laid out', () => {
  aTranscriptAtLine(1470);

  expect(screen.getByText('Line 1470')).toBeOnTheScreen();
});

test('the skipped lines are a tap away', () => {
  aTranscriptAtLine(1470);

  fireEvent.press(screen.getByText('Show from the start'));

  expect(screen.getByText('Line 0')).toBeOnTheScreen();
});

test('a seek back into the skipped lines shows its line', () => {
  const playhead = aTranscriptAtLine(1470);

  act(() => playhead.setState({ positionMs: 700_000 }));

  expect(screen.getByText('Line 700')).toBeOnTheScreen();
});
