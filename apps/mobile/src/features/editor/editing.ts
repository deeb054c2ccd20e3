import type { VersionRequest } from '@showfinch/contracts';
import type { Playback } from '../../stores/playback-store';
import type { EditAction, EditState } from './edit-state';

/** What each part of the editor works on. */
export interface Editing {
  version: VersionRequest;
  playback: Playback;
  state: EditState;
  dispatch(action: EditAction): void;
}
