import type { AppStorage } from '../ports/key-value-store';
import type { UploadPart } from './part-list';
import type { Take } from './take';

/** Rows are `<PREFIX>/<uid>/<id>/take` and `.../<part number>`. A new format gets a new version. */
const PREFIX = 'uploads.v1';

export interface SavedUpload {
  take: Take;
  parts: UploadPart[];
}

/** One account's queue in the app's storage: a row for each take, and one for each part. */
export class QueueRows {
  private readonly root: string;
  private readonly removedIds = new Set<string>();
  private unsaved: Record<string, string> = {};
  private writing = Promise.resolve(true);

  constructor(
    private readonly storage: AppStorage,
    readonly uid: string,
  ) {
    this.root = `${PREFIX}/${uid}/`;
  }

  async load(): Promise<SavedUpload[]> {
    const rows = await this.storage.getMany(await this.keysUnder(this.root));
    return Object.entries(rows).flatMap(([key, row]) => {
      if (!row || !key.endsWith('/take')) return [];
      const take = JSON.parse(row) as Take;
      return { take, parts: readParts((number) => rows[this.keyOf(take.id, number)]) };
    });
  }

  /** The ids of the takes that other accounts have left on this phone. */
  async othersTakeIds(): Promise<Set<string | undefined>> {
    const keys = await this.keysUnder(`${PREFIX}/`);
    const others = keys.filter((key) => !key.startsWith(this.root));
    return new Set(others.map((key) => key.split('/').at(-2)));
  }

  saveTake(take: Take): void {
    this.save(take.id, 'take', take);
  }

  savePart(takeId: string, part: UploadPart): void {
    this.save(takeId, part.number, part);
  }

  /** Writes every change so far in one transaction, and says whether that worked. */
  flush(): Promise<boolean> {
    this.writing = this.writing.then(() => this.writeUnsaved());
    return this.writing;
  }

  async remove(takeId: string): Promise<void> {
    this.removedIds.add(takeId);
    await this.flush();
    await this.storage.removeMany(await this.keysUnder(this.keyOf(takeId, '')));
  }

  private save(takeId: string, name: string | number, row: Take | UploadPart): void {
    // A transfer may end after its take was removed.
    if (this.removedIds.has(takeId)) return;
    this.unsaved[this.keyOf(takeId, name)] = JSON.stringify(row);
    void this.flush();
  }

  private async writeUnsaved(): Promise<boolean> {
    const rows = this.unsaved;
    if (Object.keys(rows).length === 0) return true;
    this.unsaved = {};
    try {
      await this.storage.setMany(rows);
      return true;
    } catch {
      // A full disk must not stop the upload. These rows go out again with the next change.
      this.unsaved = { ...rows, ...this.unsaved };
      return false;
    }
  }

  private keyOf(takeId: string, name: string | number): string {
    return `${this.root}${takeId}/${name}`;
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }
}

/** Reads parts while they lie back to back. A shortened file leaves rows beyond its last part. */
function readParts(rowOf: (number: number) => string | null | undefined): UploadPart[] {
  const parts: UploadPart[] = [];
  let end = 0;
  for (let row = rowOf(1); row; row = rowOf(parts.length + 1)) {
    const part = JSON.parse(row) as UploadPart;
    if (part.offset !== end) break;
    parts.push(part);
    end += part.bytes;
  }
  return parts;
}
