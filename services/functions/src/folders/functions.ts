import { deleteFolderSchema } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { deleteFolder } from './delete-folder';

export function folderFunctions(define: Definer): CloudFunctions {
  return {
    deleteFolder: define.callable<'deleteFolder'>(deleteFolderSchema, deleteFolder, 'bulk'),
  };
}
