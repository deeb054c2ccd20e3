import type { Comment } from '@showfinch/contracts';
import { inThreadOrder } from '../threads';

function aComment(id: string, fields: Partial<Comment> = {}): Comment {
  return {
    id,
    recordingId: 'recording',
    authorId: 'author',
    authorName: 'Sam Sample',
    parentId: null,
    timestampMs: 0,
    body: id,
    deleted: false,
    createdAt: 0,
    ...fields,
  };
}

const shown = (...comments: Comment[]) => inThreadOrder(comments).map(({ id }) => id);

test('threads are in order of their moment, not of their writing', () => {
  const late = aComment('late', { timestampMs: 9000, createdAt: 1 });
  const early = aComment('early', { timestampMs: 2000, createdAt: 2 });

  expect(shown(late, early)).toEqual(['early', 'late']);
});

test('a reply stays with its root when another thread has the same moment', () => {
  const reply = aComment('reply', { parentId: 'first', createdAt: 3 });

  expect(shown(reply, aComment('second', { createdAt: 2 }), aComment('first'))).toEqual([
    'first',
    'reply',
    'second',
  ]);
});

test('a reply from a phone whose clock is behind still follows its root', () => {
  const reply = aComment('reply', { parentId: 'root', createdAt: -1 });

  expect(shown(reply, aComment('root'))).toEqual(['root', 'reply']);
});

test('a deleted root keeps its place while it has a reply', () => {
  const reply = aComment('reply', { parentId: 'root' });

  expect(shown(aComment('root', { deleted: true }), reply)).toEqual(['root', 'reply']);
});

test('a thread whose comments are all deleted is gone', () => {
  const reply = aComment('reply', { parentId: 'root', deleted: true });

  expect(shown(aComment('root', { deleted: true }), reply)).toEqual([]);
});
