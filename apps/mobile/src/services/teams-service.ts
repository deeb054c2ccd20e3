import type { Membership, Organization, Role, Space } from '@showfinch/contracts';
import { collection, doc, query, where } from 'firebase/firestore';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { AppError } from '../utils/app-error';
import type { Backend } from './backend';
import { liveDocument, liveQuery, type Live } from './live';

/** An organization that the user belongs to. */
export interface Team extends Organization {
  role: Role;
  spaces: Space[];
}

function oldestFirst<Item extends { createdAt: number }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.createdAt - b.createdAt);
}

/** The user's organizations in the order they joined them, each with its spaces. */
export function liveTeams(backend: Backend, uid: string): Live<Team[]> {
  const mine = query(collection(backend.db, 'memberships'), where('userId', '==', uid));
  return (onTeams, onError) => {
    let stopTeams: Unsubscribe | undefined;
    const stopMemberships = liveQuery<Membership>(mine)((memberships) => {
      stopTeams?.();
      stopTeams = liveTeamsOf(backend, oldestFirst(memberships))(onTeams, onError);
    }, onError);
    return () => {
      stopMemberships();
      stopTeams?.();
    };
  };
}

function liveTeamsOf({ db }: Backend, memberships: Membership[]): Live<Team[]> {
  return (onTeams, onError) => {
    const organizations = new Map<string, Organization | null>();
    const spaces = new Map<string, Space[]>();
    let joined = memberships;

    function reportWhenWhole(): void {
      if (!joined.every(({ orgId }) => organizations.has(orgId) && spaces.has(orgId))) return;
      const teams = joined.flatMap(({ orgId, role }) => {
        const organization = organizations.get(orgId);
        return organization ? [{ ...organization, role, spaces: spaces.get(orgId) ?? [] }] : [];
      });
      onTeams(teams);
    }

    // Losing access to an organization can be heard before losing its membership is.
    const onErrorIn = (orgId: string) => (error: AppError) => {
      if (error.code !== 'notAllowed') return onError(error);
      joined = joined.filter((membership) => membership.orgId !== orgId);
      reportWhenWhole();
    };

    const stops = memberships.flatMap(({ orgId }) => [
      liveDocument<Organization>(doc(db, 'organizations', orgId))((organization) => {
        organizations.set(orgId, organization);
        reportWhenWhole();
      }, onErrorIn(orgId)),
      liveQuery<Space>(query(collection(db, 'spaces'), where('orgId', '==', orgId)))((found) => {
        spaces.set(orgId, oldestFirst(found));
        reportWhenWhole();
      }, onErrorIn(orgId)),
    ]);
    reportWhenWhole();
    return () => stops.forEach((stop) => stop());
  };
}
