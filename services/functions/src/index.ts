import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { Definer } from './core/define';
import { readEnvironment } from './core/environment';
import type { Server } from './core/server';
import { cloudTaskQueue } from './core/task-queue';
import { createFunctions } from './create-functions';
import { smtpMailer } from './mail/smtp-mailer';
import { S3Store } from './storage/s3-store';

// `firebase deploy` asks for each declared parameter that has no value yet.
for (const name of ['SHARE_ORIGIN', 'MAIL_FROM', 'S3_ENDPOINT', 'S3_BUCKET']) defineString(name);
const secrets = ['SMTP_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'].map((name) =>
  defineSecret(name),
);
const tasksAtOnce = defineInt('TASKS_AT_ONCE', { default: 10 });

function createServer(): Server {
  const env = readEnvironment(process.env);
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    objects: new S3Store({
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION,
      bucket: env.S3_BUCKET,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    }),
    mailer: smtpMailer(env.SMTP_URL, env.MAIL_FROM),
    tasks: cloudTaskQueue(app),
    settings: {
      shareOrigin: env.SHARE_ORIGIN,
      appleAppId: env.APPLE_APP_ID,
      androidCertificate: env.ANDROID_CERTIFICATE,
      androidPackage: env.ANDROID_PACKAGE,
      speechModel: env.SPEECH_MODEL,
    },
  };
}

// Firebase deploys each property of the bundle's exports under its own name.
module.exports = createFunctions(new Definer(createServer, { secrets, tasksAtOnce }));
