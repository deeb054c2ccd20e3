import { deleteAccountSchema, type User } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { deleteAccount, finishDeletions } from './delete-account';
import { followRename } from './follow-rename';

export function accountFunctions(define: Definer): CloudFunctions {
  return {
    deleteAccount: define.callable<'deleteAccount'>(deleteAccountSchema, deleteAccount, 'bulk'),
    finishDeletions: define.scheduled('every 15 minutes', finishDeletions),
    followRename: define.trigger<User>('users/{uid}', followRename),
  };
}
