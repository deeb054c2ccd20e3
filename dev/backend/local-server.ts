import type { Server } from '@showfinch/functions/src/core/server';
import { cloudTaskQueue } from '@showfinch/functions/src/core/task-queue';
import { smtpMailer } from '@showfinch/functions/src/mail/smtp-mailer';
import { cert, getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { generateKeyPairSync } from 'node:crypto';
import { LOOPBACK, originOf, PROJECT_ID } from '../addresses';
import { currentBackend, type Backend } from './backend';
import { DiskStore } from './disk-store';
import { s3StoreAt } from './s3-url';

function pointAdminAt({ ports }: Backend): void {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.CLOUD_TASKS_EMULATOR_HOST = `${LOOPBACK}:${ports.tasks}`;
  // Either would make Google's libraries ask the cloud's metadata address for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
  delete process.env.K_SERVICE;
}

/** Its key is made up and opens nothing. With one in hand, the SDK looks for no real one. */
function adminApp(projectId: string): App {
  const known = getApps().find(({ options }) => options.projectId === projectId);
  if (known) return known;
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credential = cert({
    projectId,
    clientEmail: 'functions@showfinch.test',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return initializeApp({ projectId, credential }, projectId === PROJECT_ID ? undefined : projectId);
}

/** A `Server` on the current backend. Each project id has a database and a bucket of its own. */
export function localServer(projectId = PROJECT_ID): Server {
  const backend = currentBackend();
  pointAdminAt(backend);
  const s3Url = projectId === PROJECT_ID && process.env.BACKEND_S3_URL;
  return {
    db: getFirestore(adminApp(projectId)),
    auth: getAuth(adminApp(PROJECT_ID)),
    objects: s3Url ? s3StoreAt(s3Url) : new DiskStore(backend, projectId),
    mailer: smtpMailer(`smtp://${LOOPBACK}:${backend.ports.smtp}`, 'hello@showfinch.test'),
    tasks: cloudTaskQueue(adminApp(PROJECT_ID)),
    settings: {
      shareOrigin: originOf(backend, 'devServer'),
      appleAppId: null,
      androidCertificate: null,
      androidPackage: 'app.showfinch',
      speechModel: process.env.SPEECH_MODEL ?? null,
    },
  };
}
