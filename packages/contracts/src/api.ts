import type { AccountApi } from './account';
import type { ActivityApi } from './activity';
import type { EditsApi } from './edits';
import type { FoldersApi } from './folders';
import type { InsightsApi } from './insights';
import type { SharingApi } from './sharing';
import type { SignInApi } from './sign-in';
import type { TeamsApi } from './teams';
import type { UploadsApi } from './uploads';

/** Every callable function by name, as `(request) => response`. */
type Api = AccountApi &
  ActivityApi &
  EditsApi &
  FoldersApi &
  InsightsApi &
  SharingApi &
  SignInApi &
  TeamsApi &
  UploadsApi;

export type CallableName = keyof Api;
export type RequestOf<Name extends CallableName> = Parameters<Api[Name]>[0];
export type ResponseOf<Name extends CallableName> = ReturnType<Api[Name]>;
