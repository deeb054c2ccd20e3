import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { membershipId, reactionId } from '@showfinch/contracts';
import {
  doc,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { currentBackend } from '../../../dev/backend/backend';
import { RULES_FILE } from '../../../dev/paths';

/** Each name is also that person's uid. `owner` owns the organization `acme` and all that is in it. */
const PEOPLE = ['owner', 'teammate', 'stranger', 'removed', 'deleted', 'signedOut'] as const;

type Person = (typeof PEOPLE)[number];
type Attempt = (db: Firestore, me: Person) => Promise<unknown>;

export const NOBODY: Person[] = [];
export const OWNER: Person[] = ['owner'];
export const TEAM: Person[] = ['owner', 'teammate'];
export const ACCOUNTS: Person[] = ['owner', 'teammate', 'stranger', 'removed'];

export const emailOf = (person: Person) => `${person}@example.test`;
export const IN_DESIGN = { orgId: 'acme', spaceId: 'design' };
export const MOMENT_MS = 42_500;

const user = (person: Person) => ({ email: emailOf(person), displayName: person });

const membership = (orgId: string, userId: Person, role: string) => ({
  [`memberships/${membershipId(orgId, userId)}`]: { orgId, userId, role },
});

const recording = (ownerId: Person, place: object) => ({
  ownerId,
  folderId: null,
  title: 'Sprint review',
  status: 'processing',
  viewCount: 0,
  ...place,
});

const comment = (authorId: Person, parentId: string | null) => ({
  recordingId: 'shared',
  authorId,
  authorName: authorId,
  parentId,
  timestampMs: MOMENT_MS,
  body: 'Why this colour?',
  deleted: false,
});

/** What each person has of their own. `removed` and `deleted` left theirs behind. */
const belongingsOf = (me: Person) => ({
  [`users/${me}/inbox/item`]: { kind: 'video', read: false },
  [`recordings/of-${me}`]: recording(me, { orgId: 'acme', spaceId: null }),
  [`folders/of-${me}`]: { ownerId: me, orgId: null, spaceId: null, name: 'Drafts' },
  [`folders/shared-by-${me}`]: { ownerId: me, ...IN_DESIGN, name: 'Reviews' },
  [`recordings/shared/comments/by-${me}`]: comment(me, null),
  [`recordings/shared/reactions/${reactionId(me, '👍', MOMENT_MS)}`]: {
    recordingId: 'shared',
    userId: me,
    emoji: '👍',
    timestampMs: MOMENT_MS,
  },
});

const DOCUMENTS: Record<string, DocumentData> = {
  ...Object.fromEntries(ACCOUNTS.map((person) => [`users/${person}`, user(person)])),
  ...Object.assign({}, ...PEOPLE.map(belongingsOf)),
  ...membership('acme', 'owner', 'owner'),
  ...membership('acme', 'teammate', 'member'),
  // As an interrupted deletion leaves it: the account is gone and its membership is not.
  ...membership('acme', 'deleted', 'owner'),
  ...membership('globex', 'stranger', 'owner'),
  'organizations/acme': { name: 'Acme' },
  'spaces/design': { orgId: 'acme', name: 'Design' },
  'spaces/sales': { orgId: 'acme', name: 'Sales' },
  'spaces/lab': { orgId: 'globex', name: 'Lab' },
  'invitations/to-stranger': { orgId: 'acme', email: emailOf('stranger') },
  'folders/in-sales': { ownerId: 'owner', orgId: 'acme', spaceId: 'sales', name: 'Demos' },
  'recordings/shared': recording('owner', { ...IN_DESIGN, visibility: 'public' }),
  'recordings/filed': recording('owner', { ...IN_DESIGN, folderId: 'shared-by-owner' }),
  'recordings/shared/comments/reply': comment('teammate', 'by-owner'),
};

let environment: RulesTestEnvironment;
let clients: Record<Person, Firestore>;

// The test library hands out the older namespaced client, which the modular functions accept.
const modular = (client: unknown) => client as Firestore;

async function seed() {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = modular(context.firestore());
    const batch = writeBatch(db);
    Object.entries(DOCUMENTS).forEach(([path, data]) => batch.set(doc(db, path), data));
    await batch.commit();
  });
}

/** Gives a test file the rules and the documents above, in a project where no trigger runs. */
export function setUpWorld(name: string, when: (seed: () => Promise<void>) => void = beforeEach) {
  beforeAll(async () => {
    const { host, ports } = currentBackend();
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: { host, port: ports.firestore, rules: readFileSync(RULES_FILE, 'utf8') },
    });
    const contextOf = (person: Person) =>
      person === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(person);
    clients = Object.fromEntries(
      PEOPLE.map((person) => [person, modular(contextOf(person).firestore())]),
    ) as typeof clients;
  });
  when(seed);
  afterAll(() => environment.cleanup());
}

/** Has all six people try the same thing, and names those whom the rules let through. */
export async function whoCan(attempt: Attempt): Promise<Person[]> {
  const outcomes = await Promise.all(
    PEOPLE.map(async (person) => {
      try {
        await attempt(clients[person], person);
        return [person];
      } catch (error) {
        if ((error as { code?: string }).code !== 'permission-denied') throw error;
        return [];
      }
    }),
  );
  return outcomes.flat();
}
