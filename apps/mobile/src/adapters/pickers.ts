import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { Files } from '../ports/files';
import type { PickedFile, Pickers } from '../ports/pickers';
import { keepRunningWhile } from './keep-running';
import { measureFile } from './measure-file';

export function createPickers(files: Files): Pickers {
  return {
    photoLibrary: () => keepRunningWhile(pickFromLibrary),
    files: () => keepRunningWhile(() => pickFiles(files)),
  };
}

async function pickFromLibrary(): Promise<PickedFile[]> {
  const response = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: 0,
    // Any other mode makes iOS convert a video before it hands it over.
    assetRepresentationMode: 'current',
  });
  if (response.errorCode) throw new Error(response.errorMessage ?? response.errorCode);
  return response.assets?.map(fromAsset) ?? [];
}

async function pickFiles(files: Files): Promise<PickedFile[]> {
  try {
    const chosen = await pick({ type: [types.video, types.images], allowMultiSelection: true });
    return await Promise.all(chosen.map((document) => fromDocument(files, document)));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

function fromAsset({ fileName = '', uri, type = '', width, height, duration }: Asset): PickedFile {
  return {
    name: fileName,
    path: uri ? pathOf(uri) : null,
    isPhoto: type.startsWith('image/'),
    width,
    height,
    durationMs: duration && duration * 1000,
  };
}

async function fromDocument(
  files: Files,
  { uri, name, type }: DocumentPickerResponse,
): Promise<PickedFile> {
  // Each copy gets a folder of its own, so one plain name serves them all.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  const path = copy.status === 'success' ? pathOf(copy.localUri) : null;
  const isPhoto = type?.startsWith('image/') ?? false;
  const measures = path === null ? {} : await measureFile(files, path, isPhoto);
  return { name: name ?? '', path, isPhoto, ...measures };
}

function pathOf(fileUrl: string): string {
  return decodeURIComponent(fileUrl.replace(/^file:\/\//, ''));
}
