/** The longest that Cloud Tasks waits before it dispatches a running task again. */
export const TASK_DEADLINE_SECONDS = 1800;
/** The waits double from 5 s, so a task outlasts an outage of five minutes. */
export const TASK_ATTEMPTS = 7;

/** What each kind of work is given. A task's time is `TASK_DEADLINE_SECONDS` at any size. */
export const SIZES = {
  request: { memory: '512MiB', cpu: 1, concurrency: 40, timeoutSeconds: 60 },
  /** Walks a whole library or organization. */
  bulk: { memory: '512MiB', cpu: 1, concurrency: 20, timeoutSeconds: 540 },
  speech: { memory: '2GiB', cpu: 2, concurrency: 1, timeoutSeconds: 540 },
  /** Reads a video from the store while its owner waits in the Editor. */
  editor: { memory: '2GiB', cpu: 4, concurrency: 2, timeoutSeconds: 540 },
  /** Temporary files count as memory, and a 4 GiB upload stands there beside its copy. */
  media: { memory: '16GiB', cpu: 4, concurrency: 1, timeoutSeconds: 540 },
} as const;

export type Size = keyof typeof SIZES;
