import { segmentsSchema, totalLength } from '@showfinch/contracts';
import fc from 'fast-check';
import {
  cutsAnything,
  editReducer,
  selectedPiece,
  startEdit,
  type EditAction,
  type Edge,
} from '../edit-state';
import { piecesOf } from '../ranges';

const MINUTE = 60_000;

const range = (start: number, end: number) => ({ startMs: start * 1000, endMs: end * 1000 });
const split = (at: number): EditAction => ({ type: 'split', atMs: at * 1000 });
const select = (at: number): EditAction => ({ type: 'select', atMs: at * 1000 });
const trim = (edge: Edge, to: number): EditAction => ({ type: 'trim', edge, toMs: to * 1000 });
const cut = (start: number, end: number): EditAction => ({
  type: 'cut',
  ranges: [range(start, end)],
});
const after = (...actions: EditAction[]) => actions.reduce(editReducer, startEdit(MINUTE));

test('the handles trim the start and the end', () => {
  expect(after(trim('startMs', 5), trim('endMs', 50)).segments).toEqual([range(5, 50)]);
});

test('a handle stops a second short of the other', () => {
  expect(after(trim('startMs', 90)).segments).toEqual([range(59, 60)]);
});

test('the handle of a selected segment stops at its neighbour', () => {
  const { segments } = after(cut(10, 20), select(30), trim('startMs', 2));

  expect(segments).toEqual([range(0, 10), range(10, 60)]);
});

test('a split alone cuts nothing', () => {
  expect(cutsAnything(after(split(30)))).toBe(false);
});

test('a split inside a cut changes nothing', () => {
  expect(after(cut(10, 20), split(15))).toEqual(after(cut(10, 20)));
});

test('two splits select what lies between them', () => {
  expect(selectedPiece(after(split(10), split(20)))).toMatchObject(range(10, 20));
});

test('choosing the selected piece again lets go of it', () => {
  expect(selectedPiece(after(select(5), select(25)))).toBeUndefined();
});

test('a cut that is put back joins its neighbours', () => {
  expect(after(cut(10, 20), { type: 'keep', range: range(10, 20) }).segments).toEqual([
    range(0, 60),
  ]);
});

test('a cut that would leave under a second is refused', () => {
  expect(after(cut(0.5, 60))).toMatchObject({ segments: [range(0, 60)], wasRefused: true });
});

test('undo takes back one whole drag of a handle', () => {
  const first = [trim('startMs', 3), trim('startMs', 5), { type: 'endTrim' } as const];
  const second = [trim('endMs', 55), trim('endMs', 50), { type: 'endTrim' } as const];

  expect(after(...first, ...second, { type: 'undo' }).segments).toEqual([range(5, 60)]);
});

describe('after any actions', () => {
  const moment = fc.integer({ min: 0, max: MINUTE });
  const stretch = fc
    .tuple(moment, moment)
    .map(([a, b]) => ({ startMs: Math.min(a, b), endMs: Math.max(a, b) }));
  const action = fc.oneof(
    fc.record({ type: fc.constantFrom('select', 'split'), atMs: moment }),
    fc.record({
      type: fc.constant('trim'),
      edge: fc.constantFrom('startMs', 'endMs'),
      toMs: moment,
    }),
    fc.record({ type: fc.constant('cut'), ranges: fc.array(stretch, { maxLength: 3 }) }),
    fc.record({ type: fc.constant('keep'), range: stretch }),
    fc.record({ type: fc.constantFrom('endTrim', 'undo') }),
  );
  const state = fc
    .array(action, { minLength: 10, maxLength: 30 })
    .map((actions) => after(...actions));
  const always = (check) => fc.assert(fc.property(state, check), { seed: 7 });

  test('the server would accept the segments', () => {
    always(({ segments }) =>
      expect(segmentsSchema(MINUTE).validate(segments)).toEqual({ value: segments }),
    );
  });

  test('the pieces cover the timeline exactly', () => {
    always(({ segments }) => expect(totalLength(piecesOf(segments, MINUTE))).toBe(MINUTE));
  });

  test('undoing every step gives the whole video back', () => {
    always((edited) => {
      const undone = edited.history.reduce((next) => editReducer(next, { type: 'undo' }), edited);
      expect(undone.segments).toEqual([range(0, 60)]);
    });
  });
});
