import { Router } from 'express';
import type { Backend } from './backend';
import { DiskStore } from './disk-store';
import { isGranted } from './url-signature';

const OBJECT = '/objects/:bucket/*key';

const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, HEAD, PUT',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
};

/** Answers the disk store's signed URLs with the statuses that an S3 server gives. */
export function objectRoutes(backend: Backend): Router {
  const routes = Router();

  routes.all(OBJECT, (request, response, next) => {
    response.set(CORS);
    if (request.method === 'OPTIONS') response.sendStatus(204);
    else next();
  });

  routes.put(OBJECT, async (request, response) => {
    const { path, params, query, headers } = request;
    const bytes = Number(headers['content-length']);
    if (!isGranted({ method: 'PUT', path, bytes }, query)) return response.sendStatus(403);
    const store = new DiskStore(backend, params.bucket);
    await store.putStream(params.key.join('/'), request, 'application/octet-stream');
    return response.sendStatus(200);
  });

  routes.get(OBJECT, async ({ path, params, query }, response) => {
    if (!isGranted({ method: 'GET', path }, query)) return response.sendStatus(403);
    const store = new DiskStore(backend, params.bucket);
    const found = await store.locate(params.key.join('/')).catch(() => null);
    if (!found) return response.sendStatus(404);
    response.setHeader('Content-Type', found.contentType);
    return response.sendFile(found.path, { dotfiles: 'allow' });
  });

  return routes;
}
