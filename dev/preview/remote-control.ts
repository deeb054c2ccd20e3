import type { Addresses } from '../addresses';
import type { BrowserStandIns } from './browser-stand-ins';

// How the screenshot tool, or a developer at the browser's console, works the preview's phone.
declare global {
  interface Window {
    /** Set before the page loads, to use another backend than that of `npm run dev`. */
    backendAddresses?: Addresses;
    preview: { ports: BrowserStandIns; signIn(customToken: string): Promise<void> };
  }
}
