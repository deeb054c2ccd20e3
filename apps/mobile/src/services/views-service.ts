import type { Backend } from './backend';
import { call } from './call';

export async function countView(
  backend: Backend,
  shareSlug: string,
  password?: string,
): Promise<void> {
  await call(backend, 'countView', password ? { shareSlug, password } : { shareSlug });
}
