import { chromium, type Browser } from 'playwright-core';
import { LOOPBACK } from '../addresses';
import { findProgram } from '../prerequisites';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

/** A headless Chromium that resolves no host name, and plays video without a tap. */
export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? PROGRAMS.map(findProgram).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium first, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`,
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
    ],
  });
}
