import type { CloudFunctions, Definer } from './core/define';
import { accountFunctions } from './account/functions';
import { activityFunctions } from './activity/functions';
import { editFunctions } from './edits/functions';
import { folderFunctions } from './folders/functions';
import { insightsFunctions } from './insights/functions';
import { mediaFunctions } from './media/functions';
import { sharePageFunctions } from './share-page/functions';
import { sharingFunctions } from './sharing/functions';
import { signInFunctions } from './sign-in/functions';
import { teamFunctions } from './teams/functions';
import { uploadFunctions } from './uploads/functions';

/** Every function of the product, by its deployed name. */
export function createFunctions(define: Definer): CloudFunctions {
  return {
    ...signInFunctions(define),
    ...teamFunctions(define),
    ...folderFunctions(define),
    ...uploadFunctions(define),
    ...mediaFunctions(define),
    ...editFunctions(define),
    ...insightsFunctions(define),
    ...sharingFunctions(define),
    ...sharePageFunctions(define),
    ...activityFunctions(define),
    ...accountFunctions(define),
  };
}
