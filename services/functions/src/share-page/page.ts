import type { HttpResponse } from '../core/define';
import { html, type Markup } from './html';
import { pathOf, type ShareLink } from './link';

export interface Page {
  status: number;
  title: string;
  content: Markup;
  head?: Markup;
  /** The link that "Open in Showfinch" hands to the app. */
  link?: ShareLink;
  /** A URL of the object store, which the page may then load pictures and video from. */
  mediaUrl?: string | null;
}

export function sendPage(response: HttpResponse, page: Page): void {
  response
    .status(page.status)
    .set('Content-Security-Policy', contentPolicy(page))
    .type('html')
    .send(documentOf(page).toString());
}

function contentPolicy({ mediaUrl }: Page): string {
  const store = mediaUrl ? new URL(mediaUrl).origin : '';
  return [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "connect-src 'self'",
    // Safari draws its own video controls from data: pictures.
    `img-src 'self' data: ${store}`,
    `media-src 'self' ${store}`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function openInApp(link: ShareLink): Markup {
  const url = pathOf(link).replace('/', 'showfinch://');
  return html`<a class="button" href="${url}">Open in Showfinch</a>`;
}

function documentOf({ title, head, link, content }: Page): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Showfinch</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/page.css" />
        ${head}
      </head>
      <body>
        <header class="masthead">
          <span class="brand"><img src="/assets/icon.svg" alt="" />Showfinch</span>
          ${link && openInApp(link)}
        </header>
        ${content}
      </body>
    </html>`;
}
