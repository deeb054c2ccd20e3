// The servers that stand beside the emulators. `firebase emulators:exec` runs this file once the
// emulators are up, and stops them when it exits.
import express, { type Request, type Response } from 'express';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { hosting } from '../../firebase.json';
import { functionPath, LOOPBACK } from '../addresses';
import { ROOT } from '../paths';
import { currentBackend } from './backend';
import { createInbox } from './inbox';
import { objectRoutes } from './object-routes';
import { FUNCTION_HEADER, SHARED_FUNCTION } from './shared-workers';

const backend = currentBackend();
const { bindTo, ports } = backend;

function passOn(name: string, path: string, request: Request, response: Response): void {
  const onward = httpRequest({
    host: LOOPBACK,
    port: ports.functionsEmulator,
    path: functionPath(SHARED_FUNCTION) + path,
    method: request.method,
    headers: { ...request.headers, [FUNCTION_HEADER]: name },
    // A kept connection can be closed by the emulator just as it is used again.
    agent: false,
  });
  onward.on('response', (answer) => {
    answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers));
  });
  onward.on('error', () => response.destroy());
  request.pipe(onward);
}

const inbox = createInbox();
inbox.smtp.listen(ports.smtp, LOOPBACK);

const functions = express().use(functionPath(':name'), (request, response) =>
  passOn(String(request.params.name), request.url, request, response),
);

const devServer = express()
  .use(objectRoutes(backend), inbox.routes, express.static(join(ROOT, hosting.public)))
  .use(['/s', '/.well-known'], (request, response) =>
    passOn('sharePage', request.originalUrl, request, response),
  );

// Clients close idle connections themselves, so none is closed under a request.
functions.listen(ports.functions, bindTo).keepAliveTimeout = 0;
devServer.listen(ports.devServer, bindTo).keepAliveTimeout = 0;

// The pipe closes when the process that started the backend ends, even by SIGKILL.
process.stdin.on('end', () => process.exit()).resume();
