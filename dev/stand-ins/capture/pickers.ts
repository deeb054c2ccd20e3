import type { PickedFile, Pickers } from '@showfinch/mobile/src/ports/pickers';
import type { Bytes, FakeFiles } from './files';

export interface ChosenFile extends Partial<Omit<PickedFile, 'path'>> {
  name: string;
  /** Null for a file that the system fails to hand over. */
  bytes: Bytes | null;
}

export class FakePickers implements Pickers {
  /** What the user does in either picker. By default they cancel. */
  choose = async (): Promise<ChosenFile[]> => [];
  private count = 0;

  constructor(private readonly disk: FakeFiles) {}

  /** Has the user choose these files from now on. */
  offer(chosen: ChosenFile[]): void {
    this.choose = async () => chosen;
  }

  photoLibrary(): Promise<PickedFile[]> {
    return this.files();
  }

  async files(): Promise<PickedFile[]> {
    return (await this.choose()).map(({ bytes, isPhoto = false, ...facts }) => {
      const path = `/picked/${++this.count}`;
      if (bytes) this.disk.write(path, bytes);
      return { ...facts, isPhoto, path: bytes && path };
    });
  }
}
