import { SHARE_SLUG_LENGTH } from '@showfinch/contracts';
import * as logger from 'firebase-functions/logger';
import { text } from 'node:stream/consumers';
import { countVisitor } from '../activity/views';
import type { HttpRequest, HttpResponse } from '../core/define';
import { Refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { admit, isOpenToAnyone, type Admission } from '../sharing/access';
import { present } from '../sharing/open-recording';
import { linkOf, pathOf, type ShareLink } from './link';
import { sendPage } from './page';
import { sameMoment } from './same-moment';
import { recordingPage, revisionOf } from './recording-page';
import { NOT_FOUND_PAGE, refusalPage, UNAVAILABLE_PAGE } from './refusal-pages';
import { formField, keepUnlock, visitorOf } from './visit';
import { wellKnownFile } from './well-known';

/** A link copied out of a sentence often brings the punctuation after it. */
const SHARE_PATH = new RegExp(
  `^/s/([a-z0-9]{${SHARE_SLUG_LENGTH}})(?:/([a-z]+)|[^a-z0-9].*)?$`,
  'i',
);

const HEADERS = {
  'Cache-Control': 'private, no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** A request by someone who has been let in. */
interface Visit {
  request: HttpRequest;
  response: HttpResponse;
  link: ShareLink;
  admission: Admission;
}

/** By method, and by what follows the slug. */
const ROUTES: Record<string, (server: Server, visit: Visit) => Promise<void> | void> = {
  'GET /': showRecording,
  'POST /': acceptPassword,
  'GET /revision': sendRevision,
  'GET /captions': sendCaptions,
  'GET /thumbnail': sendThumbnail,
  'POST /moment': sendMoment,
  'POST /view': countView,
};

export async function serveSharePage(
  server: Server,
  request: HttpRequest,
  response: HttpResponse,
): Promise<void> {
  const file = wellKnownFile(request.path, server.settings);
  if (file) return void response.set('Cache-Control', 'public, max-age=3600').json(file);

  response.set(HEADERS);
  const [, shareSlug, rest = ''] = SHARE_PATH.exec(request.path) ?? [];
  const route = ROUTES[`${request.method === 'HEAD' ? 'GET' : request.method} /${rest}`];
  if (!shareSlug || !route) return sendPage(response, NOT_FOUND_PAGE);

  const link = linkOf(shareSlug, request.query.t);
  try {
    const admission = await admit(server.db, shareSlug, visitorOf(request));
    await route(server, { request, response, link, admission });
  } catch (error) {
    if (error instanceof Refusal) return sendPage(response, refusalPage(error.details, link));
    logger.error(error);
    sendPage(response, UNAVAILABLE_PAGE);
  }
}

async function showRecording(server: Server, { response, link, admission }: Visit): Promise<void> {
  const opened = await present(server, admission);
  sendPage(response, recordingPage(opened, link, isOpenToAnyone(admission.recording)));
}

function acceptPassword(_server: Server, { response, link, admission }: Visit): void {
  keepUnlock(response, admission);
  // Not to the address as it came: with punctuation after it, that is outside the cookie's path.
  response.redirect(303, pathOf(link));
}

function sendRevision(_server: Server, { response, admission }: Visit): void {
  response.type('text').send(revisionOf(admission.recording));
}

function sendMoment(_server: Server, { request, response, admission }: Visit): void {
  response.json(sameMoment(request.body, admission.recording.keptRanges));
}

async function sendCaptions({ objects }: Server, { response, admission }: Visit): Promise<void> {
  const { captionsKey } = admission.recording;
  if (!captionsKey) throw new Refusal('notFound');
  response.type('text/vtt').send(await text(await objects.read(captionsKey)));
}

async function sendThumbnail(server: Server, { response, admission }: Visit): Promise<void> {
  const { thumbnailUrl } = await present(server, admission);
  if (!thumbnailUrl) throw new Refusal('notFound');
  response.redirect(thumbnailUrl);
}

async function countView({ db }: Server, { request, response, admission }: Visit): Promise<void> {
  await countVisitor(db, admission.recordingId, visitorOf(request), formField(request, 'viewerId'));
  response.sendStatus(204);
}
