/** `organizations/{id}` */
export interface Organization {
  id: string;
  name: string;
  createdAt: number;
}

export type Role = 'owner' | 'member';

/** `memberships/{orgId}_{uid}`. It repeats the name and address, which teammates may read. */
export interface Membership {
  id: string;
  orgId: string;
  userId: string;
  role: Role;
  displayName: string;
  email: string;
  createdAt: number;
}

/** `spaces/{id}`. Every member of the organization is a member of the space. */
export interface Space {
  id: string;
  orgId: string;
  name: string;
  createdAt: number;
}

/** `invitations/{id}`, read by the invited address and by the organization's owner. */
export interface Invitation {
  id: string;
  orgId: string;
  orgName: string;
  email: string;
  inviterId: string;
  inviterName: string;
  createdAt: number;
  expiresAt: number;
}

/** Where a user is looking: a space, or My Caps when `spaceId` is null. */
export interface LibraryContext {
  orgId: string | null;
  spaceId: string | null;
}

export function membershipId(orgId: string, uid: string): string {
  return `${orgId}_${uid}`;
}

export interface TeamsApi {
  createOrganization(request: { name: string }): { orgId: string; spaceId: string };
  renameOrganization(request: { orgId: string; name: string }): void;
  transferOrganization(request: { orgId: string; userId: string }): void;
  deleteOrganization(request: { orgId: string }): void;
  leaveOrganization(request: { orgId: string }): void;
  removeMember(request: { orgId: string; userId: string }): void;
  createSpace(request: { orgId: string; name: string }): { spaceId: string };
  renameSpace(request: { spaceId: string; name: string }): void;
  deleteSpace(request: { spaceId: string }): void;
  inviteMembers(request: { orgId: string; emails: string[] }): void;
  withdrawInvitation(request: { invitationId: string }): void;
  answerInvitation(request: { invitationId: string; accept: boolean }): void;
}
