import { teamSchemas as schemas } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { answerInvitation, inviteMembers, withdrawInvitation } from './invitations';
import { leaveOrganization, removeMember } from './members';
import {
  createOrganization,
  deleteOrganization,
  renameOrganization,
  transferOrganization,
} from './organizations';
import { countSharedRecordings } from './shared-recordings';
import { createSpace, deleteSpace, renameSpace } from './spaces';

export function teamFunctions(define: Definer): CloudFunctions {
  return {
    createOrganization: define.callable<'createOrganization'>(
      schemas.createOrganization,
      createOrganization,
    ),
    renameOrganization: define.callable<'renameOrganization'>(
      schemas.renameOrganization,
      renameOrganization,
    ),
    transferOrganization: define.callable<'transferOrganization'>(
      schemas.transferOrganization,
      transferOrganization,
    ),
    deleteOrganization: define.callable<'deleteOrganization'>(
      schemas.deleteOrganization,
      deleteOrganization,
      'bulk',
    ),
    leaveOrganization: define.callable<'leaveOrganization'>(
      schemas.leaveOrganization,
      leaveOrganization,
      'bulk',
    ),
    removeMember: define.callable<'removeMember'>(schemas.removeMember, removeMember, 'bulk'),
    createSpace: define.callable<'createSpace'>(schemas.createSpace, createSpace),
    renameSpace: define.callable<'renameSpace'>(schemas.renameSpace, renameSpace),
    deleteSpace: define.callable<'deleteSpace'>(schemas.deleteSpace, deleteSpace, 'bulk'),
    inviteMembers: define.callable<'inviteMembers'>(schemas.inviteMembers, inviteMembers, 'bulk'),
    withdrawInvitation: define.callable<'withdrawInvitation'>(
      schemas.withdrawInvitation,
      withdrawInvitation,
    ),
    answerInvitation: define.callable<'answerInvitation'>(
      schemas.answerInvitation,
      answerInvitation,
    ),
    countSharedRecordings: define.callable<'countSharedRecordings'>(
      schemas.countSharedRecordings,
      countSharedRecordings,
    ),
  };
}
