import { formatDuration, type FailureReason, type OpenedRecording } from '@showfinch/contracts';
import { html, type Markup } from './html';
import { insightsPanel } from './insights-panel';
import type { ShareLink } from './link';
import { noticeCard, type Notice } from './notice';
import type { Page } from './page';

const FAILURES: Record<FailureReason, string> = {
  emptyFile: 'Its file was empty.',
  damagedFile: 'Its file was damaged.',
  unsupportedFile: 'Its file was not a video or a photo.',
  soundOnly: 'Its file had sound but no picture.',
  videoTooLong: 'The video was too long.',
  photoTooLarge: 'The photo was too large.',
  uploadFailed: 'Its upload did not finish.',
  uploadAbandoned: 'Its upload did not finish.',
  processingFailed: 'It could not be processed.',
};

const DAY = new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeZone: 'UTC' });

/** Changes whenever an open page has something new to show. */
export function revisionOf({
  status,
  version,
  insightsState,
}: Pick<OpenedRecording, 'status' | 'version' | 'insightsState'>): string {
  return `${status} ${version} ${insightsState}`;
}

export function recordingPage(opened: OpenedRecording, link: ShareLink, isOpen: boolean): Page {
  const isSettled = opened.status === 'ready' && opened.insightsState !== 'pending';
  const head = html`<link rel="stylesheet" href="/assets/recording.css" />
    <script type="module" src="/assets/recording.js"></script>
    ${isOpen && previewTags(opened)}`;
  const content = html`<main
    class="recording ${opened.aspect}"
    data-path="/s/${link.shareSlug}"
    data-revision="${revisionOf(opened)}"
    data-version="${opened.version}"
    data-kept-ranges="${JSON.stringify(opened.keptRanges)}"
    data-poll-seconds="${isSettled || opened.status === 'failed' ? 10 : 2}"
  >
    ${stage(opened, link)} ${details(opened)} ${isVideo(opened) && insightsPanel(opened)}
  </main>`;
  return { status: 200, title: opened.title, head, content, link, mediaUrl: opened.playbackUrl };
}

function isVideo({ status, kind }: OpenedRecording): boolean {
  return status === 'ready' && kind !== 'importPhoto';
}

/** Chat apps keep a preview longer than a signed URL lasts, so its picture has a fixed address. */
function previewTags({ title, ownerName, shareUrl, thumbnailUrl }: OpenedRecording): Markup {
  return html`<meta property="og:site_name" content="Showfinch" />
    <meta property="og:title" content="${title}" />
    <meta property="og:url" content="${shareUrl}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${ownerName && html`<meta property="og:description" content="Shared by ${ownerName}" />`}
    ${thumbnailUrl && html`<meta property="og:image" content="${shareUrl}/thumbnail" />`}`;
}

function stage(opened: OpenedRecording, { shareSlug, startSeconds }: ShareLink): Markup {
  const { status, title, playbackUrl, thumbnailUrl, captionsUrl } = opened;
  if (status !== 'ready') return noticeCard(noticeOf(opened));
  if (!isVideo(opened)) {
    return html`<div class="stage"><img src="${playbackUrl}" alt="${title}" /></div>`;
  }
  // From our own origin, captions need no CORS set-up on the store and never expire.
  const track = html`<track kind="captions" label="Captions" src="/s/${shareSlug}/captions" />`;
  return html`<div class="stage">
    <video
      src="${playbackUrl}${startSeconds > 0 && `#t=${startSeconds}`}"
      poster="${thumbnailUrl}"
      preload="metadata"
      controls
      playsinline
    >
      ${captionsUrl && track}
    </video>
    <div class="playback-error" role="alert" hidden>
      <p>The video could not be loaded.</p>
      <button class="button" data-retry>Try again</button>
    </div>
  </div>`;
}

function noticeOf({ status, failureReason }: OpenedRecording): Notice {
  if (status === 'failed') {
    const text = `${FAILURES[failureReason ?? 'processingFailed']} Ask its sender to try again.`;
    return { icon: 'alert', heading: 'This recording failed', text };
  }
  const progress = status === 'recording' ? 'It is still being recorded.' : 'It is almost ready.';
  const text = `${progress} Keep this page open and it will appear here.`;
  return { icon: 'spinner', heading: 'This recording is processing', text };
}

function details(opened: OpenedRecording): Markup {
  const { title, ownerName, createdAt, durationMs, viewCount, captionsUrl, partial } = opened;
  const views = `${viewCount.toLocaleString('en')} ${viewCount === 1 ? 'view' : 'views'}`;
  return html`<div id="details" class="details">
    <div>
      <h1 dir="auto">${title}</h1>
      <p class="facts">
        ${ownerName && html`<bdi>${ownerName}</bdi>`}
        <time datetime="${new Date(createdAt).toISOString()}">${DAY.format(createdAt)}</time>
        ${isVideo(opened) && html`<span>${formatDuration(durationMs)}</span>`}
        ${viewCount > 0 && html`<span>${views}</span>`}
      </p>
      ${partial && html`<p class="pill">Only part of this recording has arrived</p>`}
    </div>
    <div class="actions">
      ${captionsUrl && html`<button class="button" aria-pressed="false" data-captions>Captions</button>`}
      <button class="button" data-copy-link="${opened.shareUrl}">Copy link</button>
    </div>
  </div>`;
}
