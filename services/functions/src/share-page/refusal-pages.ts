import type { RefusalDetails } from '@showfinch/contracts';
import { html, type Markup } from './html';
import type { ShareLink } from './link';
import { noticeCard, type Notice } from './notice';
import type { Page } from './page';

function noticePage(status: number, notice: Notice, action?: Markup): Page {
  const content = html`<main class="narrow">${noticeCard(notice, action)}</main>`;
  return { status, title: notice.heading, content };
}

export const NOT_FOUND_PAGE = noticePage(404, {
  icon: 'search',
  heading: 'Recording not found',
  text: 'It may have been deleted, or the link may be incomplete. Ask its sender for a new one.',
});

export const UNAVAILABLE_PAGE = noticePage(503, {
  icon: 'alert',
  heading: 'This page could not be loaded',
  text: 'Something went wrong on our side. Reload it in a moment.',
});

const PRIVATE_PAGE = noticePage(403, {
  icon: 'lock',
  heading: 'This recording is private',
  text: 'If it was shared with your team, open it in the app. Otherwise, ask its sender for access.',
});

function passwordPage(status: number, error?: string): Page {
  const notice: Notice = {
    icon: 'lock',
    heading: 'This recording needs a password',
    text: 'Enter the password that you were given with the link.',
  };
  const form = html`<form method="post">
    <label for="password">Password</label>
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="off"
      required
      autofocus
      ${error && html`aria-invalid="true" aria-describedby="password-error"`}
    />
    ${error && html`<p id="password-error" class="error" role="alert">${error}</p>`}
    <button class="button primary">Watch</button>
  </form>`;
  return noticePage(status, notice, form);
}

/** It is given nothing of the recording, so it can't tell a refused viewer anything. */
export function refusalPage(
  { code, retryAfterSeconds = 0 }: RefusalDetails,
  link: ShareLink,
): Page {
  switch (code) {
    case 'notFound':
      return NOT_FOUND_PAGE;
    case 'privateRecording':
      return { ...PRIVATE_PAGE, link };
    case 'passwordRequired':
      return { ...passwordPage(403), link };
    case 'wrongPassword':
      return { ...passwordPage(403, 'That password is not right.'), link };
    case 'tooManyRequests': {
      const minutes = Math.ceil(retryAfterSeconds / 60);
      return { ...passwordPage(429, `Too many tries. Try again in ${minutes} min.`), link };
    }
    default:
      return UNAVAILABLE_PAGE;
  }
}
