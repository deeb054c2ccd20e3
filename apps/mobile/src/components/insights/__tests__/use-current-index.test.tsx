import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { useCurrentIndex } from '../use-current-index';

test('playing on renders once for each line, not for each tick', () => {
  const playhead = createStore(() => ({ positionMs: 0 }));
  const rendered = [];
  renderHook(() => rendered.push(useCurrentIndex(playhead, [{ startMs: 0 }, { startMs: 4000 }])));

  for (let positionMs = 250; positionMs < 8000; positionMs += 250) {
    act(() => playhead.setState({ positionMs }));
  }

  expect(rendered).toEqual([0, 1]);
});
