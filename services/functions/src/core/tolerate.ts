import type { GrpcStatus } from 'firebase-admin/firestore';

/** Awaits a write for which Firestore's answering with one of these statuses is as good as done. */
export async function tolerate(statuses: GrpcStatus[], write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (!statuses.includes((error as { code: GrpcStatus }).code)) throw error;
  }
}
