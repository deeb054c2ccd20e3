import { Definer } from '@showfinch/functions/src/core/define';
import { createFunctions } from '@showfinch/functions/src/create-functions';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { localServer } from './local-server';
import { FUNCTION_HEADER, SHARED_FUNCTION } from './shared-workers';

// Running tasks count against the emulator's limit on workers, and must leave some for requests.
const functions = createFunctions(new Definer(localServer, { secrets: [], tasksAtOnce: 2 }));

module.exports = {
  ...functions,
  [SHARED_FUNCTION]: onRequest({ cors: false, timeoutSeconds: 540 }, async (request, response) => {
    const named = functions[request.get(FUNCTION_HEADER) ?? ''] as HttpsFunction | undefined;
    if (named) await named(request, response);
    else response.sendStatus(404);
  }),
};
