import type { Team } from '../../services/teams-service';
import type { Place } from '../../stores/session-store';

/** The place itself while its space is the user's; otherwise My Caps, beside another space. */
export function settlePlace(place: Place, teams: readonly Team[]): Place {
  const team = teams.find(({ id }) => id === place.orgId) ?? teams[0];
  if (team?.spaces.some(({ id }) => id === place.spaceId)) return place;
  return { orgId: team?.id ?? null, spaceId: team?.spaces[0]?.id ?? null, showsMyCaps: true };
}
