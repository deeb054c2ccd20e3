import { startTestBackend, type RunningBackend } from '../backend/start-backend';

declare global {
  var testBackend: RunningBackend;
}

export default async function globalSetup(): Promise<void> {
  globalThis.testBackend = await startTestBackend();
}
