import type { CapturePorts } from '../ports/capture-ports';
import { createCamera } from './camera';
import { clock } from './clock';
import { createFiles } from './files';
import { createPermissions } from './permissions';
import { pickers } from './pickers';

export function createCaptureAdapters(): CapturePorts {
  return {
    camera: createCamera(),
    permissions: createPermissions(),
    files: createFiles(),
    pickers,
    clock,
  };
}
