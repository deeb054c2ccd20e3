import type { CallableName, RequestOf, ResponseOf } from '@showfinch/contracts';
import { Definer, type CloudFunction } from '@showfinch/functions/src/core/define';
import type { Server, TaskQueue } from '@showfinch/functions/src/core/server';
import { TASK_ATTEMPTS } from '@showfinch/functions/src/core/sizes';
import { randomUUID } from 'node:crypto';
import { localServer } from '../backend/local-server';

export { localServer };

interface QueuedTask {
  functionName: string;
  payload: object;
}

/** Holds tasks until the test runs them. */
export class HeldTasks implements TaskQueue {
  readonly queued: QueuedTask[] = [];

  async enqueue(functionName: string, payload: object): Promise<void> {
    this.queued.push({ functionName, payload: JSON.parse(JSON.stringify(payload)) as object });
  }
}

export interface IsolatedServer extends Server {
  projectId: string;
  tasks: HeldTasks;
}

/** A `Server` with an empty database and bucket. No trigger fires, and no task runs by itself. */
export function isolatedServer(): IsolatedServer {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  return { ...localServer(projectId), projectId, tasks: new HeldTasks() };
}

async function run(server: Server, name: string, event: object): Promise<unknown> {
  const { createFunctions } = await import('@showfinch/functions/src/create-functions');
  const functions = createFunctions(new Definer(() => server, { secrets: [], tasksAtOnce: 1 }));
  const named = functions[name] as (CloudFunction & { run(event: object): unknown }) | undefined;
  if (!named) throw new Error(`There is no function named ${name}`);
  return named.run(event);
}

/** Like `call`, with the same validation and sign-in check, but in this process on `server`. */
export async function callOn<Name extends CallableName>(
  server: Server,
  name: Name,
  request: RequestOf<Name>,
  user?: { uid: string } | null,
): Promise<ResponseOf<Name>> {
  const auth = user ? { uid: user.uid } : undefined;
  const rawRequest = { headers: {} };
  return (await run(server, name, { data: request, auth, rawRequest })) as ResponseOf<Name>;
}

/** Delivers a task once, in this process. */
export async function runTask(
  server: Server,
  { functionName, payload }: QueuedTask,
  { isLast = false } = {},
): Promise<void> {
  await run(server, functionName, { data: payload, retryCount: isLast ? TASK_ATTEMPTS - 1 : 0 });
}

/** Runs the held tasks in turn, and those that they queue. One that throws stays first in line. */
export async function drainTasks(server: Server & { tasks: HeldTasks }): Promise<void> {
  const { queued } = server.tasks;
  while (queued[0]) {
    await runTask(server, queued[0]);
    queued.shift();
  }
}
