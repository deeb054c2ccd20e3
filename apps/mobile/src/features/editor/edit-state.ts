import { MIN_KEPT_MS, segmentsSchema, totalLength, type Range } from '@showfinch/contracts';
import { clamp } from '../../utils/clamp';
import { including, lengthOf, piecesOf, SHORTEST_SEGMENT_MS, without, type Piece } from './ranges';

export type Edge = keyof Range;

export interface EditState {
  durationMs: number;
  /** What is kept, in order. Two that touch have been split. They can always be saved. */
  segments: Range[];
  /** What each undo goes back to, the next one last. */
  history: Range[][];
  /** A moment inside the selected piece. */
  selectedMs: number | null;
  /** A handle is held, and all its moves are one step to undo. */
  isTrimming: boolean;
  /** The last action was dropped, since the server would refuse its result. */
  wasRefused: boolean;
}

export type EditAction =
  | { type: 'select'; atMs: number }
  | { type: 'split'; atMs: number }
  | { type: 'trim'; edge: Edge; toMs: number }
  | { type: 'endTrim' }
  | { type: 'cut'; ranges: Range[] }
  | { type: 'keep'; range: Range }
  | { type: 'undo' };

export function startEdit(durationMs: number): EditState {
  const segments = [{ startMs: 0, endMs: durationMs }];
  return {
    durationMs,
    segments,
    history: [],
    selectedMs: null,
    isTrimming: false,
    wasRefused: false,
  };
}

export function cutsAnything({ segments, durationMs }: EditState): boolean {
  return totalLength(segments) < durationMs;
}

export function selectedPiece({ segments, durationMs, selectedMs }: EditState): Piece | undefined {
  if (selectedMs === null) return undefined;
  return piecesOf(segments, durationMs).find(({ endMs }) => selectedMs < endMs);
}

/** The handles stand around the selected segment, or else around all that is kept. */
export function trimmedRange(state: EditState): Range {
  const selected = selectedPiece(state);
  if (selected?.isKept) return selected;
  return { startMs: state.segments[0]?.startMs ?? 0, endMs: state.segments.at(-1)?.endMs ?? 0 };
}

export function editReducer(previous: EditState, action: EditAction): EditState {
  const isTrimming = previous.isTrimming && action.type === 'trim';
  const state = { ...previous, isTrimming, wasRefused: false };
  const { segments, history } = state;
  switch (action.type) {
    case 'select':
      return select(state, action.atMs);
    case 'split':
      return split(state, action.atMs);
    case 'trim':
      return trim(state, action.edge, action.toMs);
    case 'endTrim':
      return state;
    case 'cut':
      return change(state, action.ranges.reduce(without, segments));
    case 'keep':
      return change(state, including(segments, action.range));
    case 'undo':
      return {
        ...state,
        segments: history.at(-1) ?? segments,
        history: history.slice(0, -1),
        selectedMs: null,
      };
  }
}

function change(state: EditState, segments: Range[], selectedMs: number | null = null): EditState {
  if (JSON.stringify(segments) === JSON.stringify(state.segments)) return state;
  if (segmentsSchema(state.durationMs).validate(segments).error)
    return { ...state, wasRefused: true };
  const history = state.isTrimming ? state.history : [...state.history, state.segments];
  return { ...state, segments, history, selectedMs };
}

/** Choosing the selected piece again lets go of it. */
function select(state: EditState, atMs: number): EditState {
  const next = { ...state, selectedMs: atMs };
  const isSame = selectedPiece(next)?.startMs === selectedPiece(state)?.startMs;
  return isSame ? { ...state, selectedMs: null } : next;
}

/** It selects the earlier half, so that two splits and Delete cut what lies between them. */
function split(state: EditState, atMs: number): EditState {
  const segments = state.segments.flatMap((segment) => {
    const halves = [
      { ...segment, endMs: atMs },
      { ...segment, startMs: atMs },
    ];
    return halves.every((half) => lengthOf(half) >= SHORTEST_SEGMENT_MS) ? halves : segment;
  });
  return change(state, segments, atMs - 1);
}

function trim(state: EditState, edge: Edge, toMs: number): EditState {
  const { segments, durationMs } = state;
  const heldMs = trimmedRange(state)[edge];
  const index = segments.findIndex((segment) => segment[edge] === heldMs);
  const segment = segments[index];
  if (!segment) return state;

  const isOnlyLongOne = segments.every(
    (other) => other === segment || lengthOf(other) < MIN_KEPT_MS,
  );
  const shortestMs = isOnlyLongOne ? MIN_KEPT_MS : SHORTEST_SEGMENT_MS;
  const edgeMs =
    edge === 'startMs'
      ? clamp(toMs, segments[index - 1]?.endMs ?? 0, segment.endMs - shortestMs)
      : clamp(toMs, segment.startMs + shortestMs, segments[index + 1]?.startMs ?? durationMs);
  const trimmed = { ...segment, [edge]: Math.round(edgeMs) };

  const selectedMs = selectedPiece(state)?.isKept ? trimmed.startMs : null;
  const next = change(
    state,
    segments.map((other) => (other === segment ? trimmed : other)),
    selectedMs,
  );
  return next.segments === segments ? next : { ...next, isTrimming: true };
}
