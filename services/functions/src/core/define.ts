import {
  isRefusalCode,
  type CallableName,
  type RequestOf,
  type ResponseOf,
} from '@showfinch/contracts';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { GlobalOptions } from 'firebase-functions/options';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { Schema } from 'joi';
import { findCaller, type Caller } from './caller';
import { clientAddress, type Client } from './client';
import type { Doc } from './collections';
import { Refusal } from './refusal';
import type { Server } from './server';
import { SIZES, TASK_ATTEMPTS, TASK_DEADLINE_SECONDS, type Size } from './sizes';

/** A deployable function. Only Firebase calls it, so its own type is of no use here. */
export type CloudFunction = object;
export type CloudFunctions = Record<string, CloudFunction>;

type Handler<Name extends CallableName, Who> = (
  server: Server,
  caller: Who,
  request: RequestOf<Name>,
  client: Client,
) => Promise<ResponseOf<Name>>;

type HttpArguments = Parameters<Parameters<typeof onRequest>[0]>;
export type HttpRequest = HttpArguments[0];
export type HttpResponse = HttpArguments[1];

export interface TaskAttempt {
  /** No retry follows, so a task that fails now must tell its user. */
  isLast: boolean;
}

export interface DocumentChange<Document> {
  id: string;
  params: Record<string, string>;
  before: Doc<Document> | undefined;
  after: Doc<Document> | undefined;
}

/** What differs between the places where the functions run. */
interface Hosting {
  secrets: GlobalOptions['secrets'];
  /** How many tasks of one kind may run at the same time. */
  tasksAtOnce: number | Expression<number>;
}

/** Turns plain handlers into Cloud Functions, so that no handler knows how it is deployed. */
export class Definer {
  private server: Server | undefined;

  constructor(
    private readonly createServer: () => Server,
    private readonly hosting: Hosting,
  ) {}

  /** A callable for signed-in users. */
  callable<Name extends CallableName>(
    schema: Schema,
    handler: Handler<Name, Caller>,
    size: Size = 'request',
  ): CloudFunction {
    const signedInHandler: Handler<Name, Caller | null> = (server, caller, request, client) => {
      if (!caller) throw new Refusal('signedOut');
      return handler(server, caller, request, client);
    };
    return this.openCallable(schema, signedInHandler, size);
  }

  /** A callable that also serves the signed-out. A deleted account's token is still refused. */
  openCallable<Name extends CallableName>(
    schema: Schema,
    handler: Handler<Name, Caller | null>,
    size: Size = 'request',
  ): CloudFunction {
    return onCall(this.options(size), ({ auth, data, rawRequest }) =>
      this.run(async (server) => {
        const caller = await findCaller(server.db, auth?.uid);
        if (auth && !caller) throw new Refusal('signedOut');
        const request = validated<RequestOf<Name>>(schema, data);
        return handler(server, caller, request, { address: clientAddress(rawRequest) });
      }),
    );
  }

  /** Long work, retried when it throws. It may run twice, even at once. */
  task<Payload>(
    handler: (server: Server, payload: Payload, attempt: TaskAttempt) => Promise<void>,
    size: Size,
  ): CloudFunction {
    const options = {
      ...this.options(size),
      timeoutSeconds: TASK_DEADLINE_SECONDS,
      retryConfig: { maxAttempts: TASK_ATTEMPTS, minBackoffSeconds: 5 },
      maxInstances: this.hosting.tasksAtOnce,
      rateLimits: { maxConcurrentDispatches: this.hosting.tasksAtOnce },
    };
    return onTaskDispatched<Payload>(options, ({ data, retryCount }) =>
      this.run((server) => handler(server, data, { isLast: retryCount >= TASK_ATTEMPTS - 1 })),
    );
  }

  /** Runs after each write to a document: at least once, and in any order. */
  trigger<Document>(
    document: string,
    handler: (server: Server, change: DocumentChange<Document>) => Promise<void>,
  ): CloudFunction {
    return onDocumentWritten({ ...this.options('bulk'), document, retry: true }, async (event) => {
      if (!event.data) return;
      const { before, after } = event.data;
      const change = {
        id: after.id,
        params: event.params,
        before: before.data() as Doc<Document> | undefined,
        after: after.data() as Doc<Document> | undefined,
      };
      await this.run((server) => handler(server, change));
    });
  }

  scheduled(schedule: string, handler: (server: Server) => Promise<void>): CloudFunction {
    return onSchedule({ ...this.options('bulk'), schedule }, () => this.run(handler));
  }

  http(
    handler: (server: Server, request: HttpRequest, response: HttpResponse) => Promise<void>,
  ): CloudFunction {
    return onRequest(this.options('request'), (request, response) =>
      this.run((server) => handler(server, request, response)),
    );
  }

  private async run<Result>(work: (server: Server) => Promise<Result>): Promise<Result> {
    // Built at the first request, since Firebase also loads the functions without any settings.
    this.server ??= this.createServer();
    try {
      return await work(this.server);
    } catch (error) {
      // Firebase logs every error but a refusal.
      if (error instanceof Refusal && error.cause) logError(error.message, error.cause);
      throw error;
    }
  }

  private options(size: Size): (typeof SIZES)[Size] & Pick<GlobalOptions, 'secrets'> {
    return { ...SIZES[size], secrets: this.hosting.secrets };
  }
}

/** The value as the schema tidies it, or a refusal that names the fault. */
export function validated<Value>(schema: Schema, input: unknown): Value {
  // A newer client may send an optional field that this server does not know yet.
  const { value, error } = schema.validate(input ?? null, { stripUnknown: true });
  if (!error) return value as Value;
  const { message } = error;
  throw new Refusal(isRefusalCode(message) ? message : 'invalidRequest', { message });
}
