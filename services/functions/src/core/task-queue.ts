import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import type { TaskQueue } from './server';
import { TASK_DEADLINE_SECONDS } from './sizes';

export function cloudTaskQueue(app: App): TaskQueue {
  return {
    enqueue: (functionName, payload) =>
      getFunctions(app)
        .taskQueue<object>(functionName)
        .enqueue(payload, { dispatchDeadlineSeconds: TASK_DEADLINE_SECONDS }),
  };
}
