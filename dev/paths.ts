import { join } from 'node:path';

export const ROOT = join(__dirname, '..');
/** Dev data, test backends and benchmark inputs. Git ignores it. */
export const LOCAL = join(ROOT, '.local');
export const RULES_FILE = join(ROOT, 'services/firestore/firestore.rules');
