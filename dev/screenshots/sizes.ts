import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp, { type OverlayOptions } from 'sharp';
import { LOCAL } from '../paths';

export const SCREENSHOTS = join(LOCAL, 'screenshots');
export const PHONE = { width: 390, height: 844 };

/** A phone, a small one, one on its side and an open foldable, each with its place on the sheet. */
const SIZES = [
  { ...PHONE, left: 16, top: 16 },
  { width: 320, height: 568, left: 422, top: 422 },
  { width: 844, height: 390, left: 422, top: 16 },
  { width: 840, height: 900, left: 1282, top: 16 },
];
const SHEET = { width: 2138, height: 1006, channels: 3, background: 'slategray' } as const;
const REFLOW_MS = 450;

/** Saves what the page shows at each size, side by side on one sheet. */
export async function saveAtEachSize(page: Page, name: string): Promise<void> {
  const pictures: OverlayOptions[] = [];
  for (const { width, height, left, top } of SIZES) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(REFLOW_MS);
    pictures.push({ input: await page.screenshot({ scale: 'css' }), left, top });
    if (width === PHONE.width) {
      await page.screenshot({ path: join(SCREENSHOTS, 'phone', `${name}.png`) });
    }
  }
  await page.setViewportSize(PHONE);
  await sharp({ create: SHEET })
    .composite(pictures)
    .toFile(join(SCREENSHOTS, `${name}.png`));
}
