import type { Team } from '../../../services/teams-service';
import { settlePlace } from '../settle-place';

function aTeam(id: string, ...spaceIds: string[]): Team {
  const spaces = spaceIds.map((spaceId) => ({ id: spaceId, orgId: id, name: '', createdAt: 0 }));
  return { id, name: '', role: 'member', createdAt: 0, spaces };
}

const inDesign = { orgId: 'acme', spaceId: 'design', showsMyCaps: false };

test('a space that is still the user’s stays', () => {
  const teams = [aTeam('other', 'lobby'), aTeam('acme', 'general', 'design')];

  expect(settlePlace(inDesign, teams)).toEqual(inDesign);
});

test('a deleted space gives way to My Caps in the same organization', () => {
  const teams = [aTeam('other', 'lobby'), aTeam('acme', 'general')];

  expect(settlePlace(inDesign, teams)).toEqual({
    orgId: 'acme',
    spaceId: 'general',
    showsMyCaps: true,
  });
});

test('a lost organization gives way to My Caps in another', () => {
  const teams = [aTeam('other', 'lobby')];

  expect(settlePlace(inDesign, teams)).toEqual({
    orgId: 'other',
    spaceId: 'lobby',
    showsMyCaps: true,
  });
});

test('with no organization there is only My Caps', () => {
  expect(settlePlace(inDesign, [])).toEqual({ orgId: null, spaceId: null, showsMyCaps: true });
});
