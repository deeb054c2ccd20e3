import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

/** The Firebase project. Every service function takes it first. */
export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function connectBackend(app: FirebaseApp, persistence: Persistence): Backend {
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
