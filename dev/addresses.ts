// The phone and the browser preview import this file, so it imports nothing from Node.

export const PROJECT_ID = 'demo-showfinch';
export const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';

export const METRO_PORT = 8081;
export const PREVIEW_PORT = 5173;

/** Where a client finds a local backend. */
export interface Addresses {
  host: string;
  ports: { auth: number; firestore: number; functions: number; devServer: number };
}

/** The backend of `npm run dev`. Tests and benchmarks get their own, on free ports. */
export const DEV_ADDRESSES: Addresses = {
  host: LOOPBACK,
  ports: { auth: 9099, firestore: 8080, functions: 5001, devServer: 4100 },
};

/** The dev server's origin is also the share origin. */
export function originOf({ host, ports }: Addresses, service: keyof Addresses['ports']): string {
  return `http://${host}:${ports[service]}`;
}

export function functionPath(name: string): string {
  return `/${PROJECT_ID}/${REGION}/${name}`;
}
