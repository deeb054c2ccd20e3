import Joi from 'joi';
import type { RefusalCode } from './errors';
import { emailSchema, idSchema, nameSchema, optional } from './fields';

export const INVITATION_LIFETIME_DAYS = 14;
export const MAX_INVITATIONS_AT_ONCE = 50;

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

export const libraryContextSchema = Joi.object({
  orgId: idSchema.allow(null).default(null),
  spaceId: idSchema.allow(null).default(null),
});

export function membershipId(orgId: string, uid: string): string {
  return `${orgId}_${uid}`;
}

/** The recordings in an organization's spaces: all of them, one space's or one member's. */
export interface SharedRecordings {
  orgId: string;
  spaceId?: string;
  userId?: string;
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
  /** Gives the addresses that the mail server turned down. All others are invited. */
  inviteMembers(request: { orgId: string; emails: string[] }): { undeliverable: string[] };
  withdrawInvitation(request: { invitationId: string }): void;
  answerInvitation(request: { invitationId: string; accept: boolean }): void;
  /** How many would go back to My Caps if that organization, space or member went. */
  countSharedRecordings(request: SharedRecordings): { count: number };
}

const id = idSchema.required();
const name = nameSchema.required();
const emails = Joi.array()
  .items(emailSchema)
  .min(1)
  .max(MAX_INVITATIONS_AT_ONCE)
  .message('tooManyInvitations' satisfies RefusalCode)
  .required();

export const teamSchemas: Record<keyof TeamsApi, Joi.Schema> = {
  createOrganization: Joi.object({ name }),
  renameOrganization: Joi.object({ orgId: id, name }),
  transferOrganization: Joi.object({ orgId: id, userId: id }),
  deleteOrganization: Joi.object({ orgId: id }),
  leaveOrganization: Joi.object({ orgId: id }),
  removeMember: Joi.object({ orgId: id, userId: id }),
  createSpace: Joi.object({ orgId: id, name }),
  renameSpace: Joi.object({ spaceId: id, name }),
  deleteSpace: Joi.object({ spaceId: id }),
  inviteMembers: Joi.object({ orgId: id, emails }),
  withdrawInvitation: Joi.object({ invitationId: id }),
  answerInvitation: Joi.object({ invitationId: id, accept: Joi.boolean().required() }),
  countSharedRecordings: Joi.object({
    orgId: id,
    spaceId: optional(idSchema),
    userId: optional(idSchema),
  }),
};
