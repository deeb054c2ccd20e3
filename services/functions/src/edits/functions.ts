import { saveEditSchema, versionRequestSchema } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { applyEdit } from './apply-edit';
import { findSilences } from './find-silences';
import { getFilmstrip } from './get-filmstrip';
import { restoreOriginal, saveEdit } from './save-edit';
import { sweepEdits } from './sweep-edits';

export function editFunctions(define: Definer): CloudFunctions {
  return {
    saveEdit: define.callable<'saveEdit'>(saveEditSchema, saveEdit),
    restoreOriginal: define.callable<'restoreOriginal'>(versionRequestSchema, restoreOriginal),
    getFilmstrip: define.callable<'getFilmstrip'>(versionRequestSchema, getFilmstrip, 'editor'),
    findSilences: define.callable<'findSilences'>(versionRequestSchema, findSilences, 'editor'),
    applyEdit: define.task(applyEdit, 'media'),
    sweepEdits: define.scheduled('every 15 minutes', sweepEdits),
  };
}
