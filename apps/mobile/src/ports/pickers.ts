/** A file in a temporary folder, with as much as its picker knows about it. */
export interface PickedFile {
  name: string;
  /** Null if the system could not hand the file over. */
  path: string | null;
  isPhoto: boolean;
  width?: number;
  height?: number;
  durationMs?: number;
}

export type PickerSource = 'photoLibrary' | 'files';

/** Each lets the user choose several videos and photos, and gives none if they cancel. */
export type Pickers = Record<PickerSource, () => Promise<PickedFile[]>>;
