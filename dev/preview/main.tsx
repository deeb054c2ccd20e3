import { App } from '@showfinch/mobile/src/App';
import { createRuntime } from '@showfinch/mobile/src/stores/runtime';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { DEV_ADDRESSES } from '../addresses';
import { connectEmulators } from '../stand-ins/emulated-backend';
import { signInDirectly } from '../stand-ins/sign-in';
import { createBrowserStandIns } from './browser-stand-ins';
import './remote-control';

const ports = createBrowserStandIns();
const backend = connectEmulators(window.backendAddresses ?? DEV_ADDRESSES, browserLocalPersistence);
const runtime = createRuntime(backend, ports);

window.preview = { ports, signIn: (token) => signInDirectly(runtime, token) };

createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
