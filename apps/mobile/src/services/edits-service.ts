import type { Filmstrip, Range, VersionRequest } from '@showfinch/contracts';
import type { Backend } from './backend';
import { call } from './call';

export async function saveEdit(
  backend: Backend,
  version: VersionRequest,
  segments: Range[],
): Promise<void> {
  await call(backend, 'saveEdit', { ...version, segments });
}

export async function restoreOriginal(backend: Backend, version: VersionRequest): Promise<void> {
  await call(backend, 'restoreOriginal', version);
}

export function getFilmstrip(backend: Backend, version: VersionRequest): Promise<Filmstrip> {
  return call(backend, 'getFilmstrip', version);
}

export async function findSilences(backend: Backend, version: VersionRequest): Promise<Range[]> {
  const { silences } = await call(backend, 'findSilences', version);
  return silences;
}
