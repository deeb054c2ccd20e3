import Joi from 'joi';
import { idSchema } from './fields';

/** `folders/{id}`. A folder of My Caps has neither an organization nor a space. */
export interface Folder {
  id: string;
  ownerId: string;
  orgId: string | null;
  spaceId: string | null;
  name: string;
  createdAt: number;
}

export interface FoldersApi {
  deleteFolder(request: { folderId: string }): void;
}

export const deleteFolderSchema = Joi.object({ folderId: idSchema.required() });
