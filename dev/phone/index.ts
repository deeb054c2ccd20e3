import { createAdapters } from '@showfinch/mobile/src/adapters/create-adapters';
import { keychain } from '@showfinch/mobile/src/adapters/keychain';
import { keychainPersistence } from '@showfinch/mobile/src/adapters/keychain-persistence';
import { registerApp } from '@showfinch/mobile/src/register-app';
import { TurboModuleRegistry } from 'react-native';
import { DEV_ADDRESSES, originOf, PROJECT_ID, REGION } from '../addresses';
import { connectEmulators } from '../stand-ins/emulated-backend';

interface SourceCode {
  getConstants(): { scriptURL: string };
}

// The emulators run on the computer that served this bundle.
const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
const addresses = { ...DEV_ADDRESSES, host: scriptURL.replace(/^https?:\/\/([^:/]+).*/, '$1') };

const backend = connectEmulators(addresses, keychainPersistence(keychain));
const functionsUrl = `${originOf(addresses, 'functions')}/${PROJECT_ID}/${REGION}`;

registerApp(backend, createAdapters(backend, functionsUrl));
