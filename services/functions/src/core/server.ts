import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ObjectStore } from '../storage/object-store';

/** Mail is plain text, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Refuses with `invalidEmail` for a mailbox that does not exist, else with `mailUnavailable`. */
  send(mail: Mail): Promise<void>;
}

export interface TaskQueue {
  /** Has the task function of that name run at least once with the payload. */
  enqueue(functionName: string, payload: object): Promise<void>;
}

export interface Settings {
  /** Links are `${shareOrigin}/s/${shareSlug}`. */
  shareOrigin: string;
  /** `<team id>.<bundle id>`, for universal links. */
  appleAppId: string | null;
  /** The SHA-256 fingerprint of the Android signing certificate, for app links. */
  androidCertificate: string | null;
  androidPackage: string;
  /** The folder of a speech model to use in place of the bundled English one. */
  speechModel: string | null;
}

/** All that a handler may reach. An entry point builds it, and a test hands in its own. */
export interface Server {
  db: Firestore;
  auth: Auth;
  objects: ObjectStore;
  mailer: Mailer;
  tasks: TaskQueue;
  settings: Settings;
}
