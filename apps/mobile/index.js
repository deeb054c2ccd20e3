import { initializeApp } from 'firebase/app';
import project from './firebase-project.json';
import { createAdapters } from './src/adapters/create-adapters';
import { keychain } from './src/adapters/keychain';
import { keychainPersistence } from './src/adapters/keychain-persistence';
import { registerApp } from './src/register-app';
import { connectBackend } from './src/services/backend';

if (!project.projectId || !project.apiKey) {
  throw new Error('Fill in projectId and apiKey in apps/mobile/firebase-project.json');
}

const backend = connectBackend(initializeApp(project), keychainPersistence(keychain));
const functionsUrl = `https://${backend.functions.region}-${project.projectId}.cloudfunctions.net`;

registerApp(backend, createAdapters(backend, functionsUrl));
