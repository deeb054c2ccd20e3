import { QueryClient } from '@tanstack/react-query';
import type { Ports } from '../ports/ports';
import type { Backend } from '../services/backend';
import { followNetwork } from '../services/connection-service';
import { createThumbnailSigner, type ThumbnailSigner } from '../services/recordings-service';
import { errorCodeOf } from '../utils/app-error';
import { createCapture, type Capture } from './capture';
import { followUser } from './follow-user';
import { createLinkStore, type LinkStore } from './link-store';
import { createNetworkStore, type NetworkStore } from './network-store';
import { createOfflineCache, type OfflineCache } from './offline-cache';
import { keepSession } from './session-keeper';
import { createSessionStore, type SessionStore } from './session-store';
import { createTimeStore, type TimeStore } from './time-store';
import { createToastStore, type ToastStore } from './toast-store';

/** The app without its screens. It outlives them, so uploads go on after a crash or with none. */
export interface Runtime extends Capture {
  backend: Backend;
  ports: Ports;
  session: SessionStore;
  network: NetworkStore;
  openedLink: LinkStore;
  time: TimeStore;
  toasts: ToastStore;
  queries: QueryClient;
  offlineCache: OfflineCache;
  signThumbnail: ThumbnailSigner;
  stop(): void;
}

export function createRuntime(backend: Backend, ports: Ports): Runtime {
  const session = createSessionStore();
  const network = createNetworkStore();
  const openedLink = createLinkStore();
  const time = createTimeStore(ports);
  const queries = createQueryClient();
  const offlineCache = createOfflineCache(ports.storage);
  const { stop: stopCapture, ...capture } = createCapture(backend, ports, session);

  const stops = [
    ports.network.watch((isOnline) => {
      network.setState({ isOnline });
      void followNetwork(backend, isOnline);
      if (isOnline) void catchUp(queries);
    }),
    ports.foreground.onEnter(() => void catchUp(queries)),
    ports.links.watch((url) => openedLink.setState({ url })),
    session.subscribe(({ user }, previous) => {
      if (user || !previous.user) return;
      queries.clear();
      void offlineCache.remove(() => true);
    }),
    keepSession(session, backend, ports),
    followUser(session, backend, (uid) => capture.queue.erase(uid)),
    stopCapture,
    time.stop,
    () => queries.clear(),
  ];

  return {
    ...capture,
    backend,
    ports,
    session,
    network,
    openedLink,
    time,
    toasts: createToastStore(),
    queries,
    offlineCache,
    signThumbnail: createThumbnailSigner(backend),
    stop: () => stops.forEach((stop) => stop()),
  };
}

function createQueryClient(): QueryClient {
  // A refusal would only be repeated, and a lost connection is retried when it returns.
  const retry = (failures: number, error: Error): boolean =>
    failures < 2 && errorCodeOf(error) === 'unknown';
  // The network port says when the phone is offline, and a change then fails rather than waits.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: { queries: { retry, networkMode }, mutations: { gcTime: 0, networkMode } },
  });
}

/** Asks again for what failed or may have changed while the phone was offline or the app was away. */
function catchUp(queries: QueryClient): Promise<void> {
  return queries.refetchQueries({ type: 'active', stale: true });
}
