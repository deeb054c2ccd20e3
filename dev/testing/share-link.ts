import type { Page } from 'playwright-core';
import { launchChromium } from './chromium';
import { waitFor } from './wait-for';

const SIGNS = {
  video: 'video',
  photo: '.stage img',
  password: 'input[type="password"]',
  private: 'h2:has-text("is private")',
  processing: 'h2:has-text("is processing")',
  failed: 'h2:has-text("failed")',
  notFound: 'h2:has-text("not found")',
};

type Shown = keyof typeof SIGNS;

interface LinkVisit {
  shows: Shown;
  /** All the text that the viewer sees. */
  text: string;
  /** The video, once it has played a little, or the photo. */
  media: { url: string; width: number; height: number; durationSeconds: number } | null;
}

interface VisitOptions {
  password?: string;
  /** Stays on the page, which refreshes itself, until it shows this. */
  until?: Shown;
}

/** Opens a share link in a new Chromium that is signed in nowhere, and plays what it finds. */
export async function visitLink(url: string, options: VisitOptions = {}): Promise<LinkVisit> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(90_000);
    await page.goto(url);
    if (options.password) await enterPassword(page, options.password);
    if (options.until) await page.locator(SIGNS[options.until]).waitFor();
    const shows = await shownBy(page);
    const text = await page.locator('body').innerText();
    if (shows === 'video') return { shows, text, media: await playVideo(page) };
    return { shows, text, media: shows === 'photo' ? await loadPhoto(page) : null };
  } finally {
    await browser.close();
  }
}

export async function enterPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel('Password').fill(password);
  const answered = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Watch' }).click();
  await answered;
}

export function shownBy(page: Page): Promise<Shown> {
  const look = async (): Promise<Shown | null> => {
    for (const [shown, sign] of Object.entries(SIGNS)) {
      if (await page.locator(sign).isVisible()) return shown as Shown;
    }
    return null;
  };
  return waitFor(look, { what: `a share page at ${page.url()}` });
}

// No function sent to the page is async: React Native's Babel would make it call helpers left here.

export async function playVideo(page: Page): Promise<LinkVisit['media']> {
  const video = page.locator(SIGNS.video);
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await waitFor(() => video.evaluate((element: HTMLVideoElement) => element.played.length));
  return video.evaluate((element: HTMLVideoElement) => ({
    url: element.currentSrc,
    width: element.videoWidth,
    height: element.videoHeight,
    durationSeconds: element.duration,
  }));
}

async function loadPhoto(page: Page): Promise<LinkVisit['media']> {
  const photo = page.locator(SIGNS.photo);
  await photo.evaluate((element: HTMLImageElement) => element.decode());
  return photo.evaluate((element: HTMLImageElement) => ({
    url: element.src,
    width: element.naturalWidth,
    height: element.naturalHeight,
    durationSeconds: 0,
  }));
}
