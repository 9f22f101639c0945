import type { Stats } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";

/** The coarsest clock of a file system. A file written this recently could change again and keep its time. */
const FILE_TIME_STEP_MS = 2000;
/** What the live store may need while the copy exists. */
const SPARE_BYTES = 256 * 1024 * 1024;

function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

async function entriesOf(folder: string): Promise<Map<string, Stats>> {
  const names = await fs.readdir(folder, { recursive: true });
  const stats = await Promise.all(names.map((name) => fs.stat(path.join(folder, name)).catch(unlessGone)));
  return new Map(names.flatMap((name, at) => (stats[at] ? [[name, stats[at]]] : [])));
}

/** A copy of a folder that is in use. Each update copies only what changed since the last. */
export class FolderCopy {
  private readonly stamps = new Map<string, string | null>();

  constructor(
    private readonly source: string,
    readonly folder: string,
  ) {}

  async fits(): Promise<boolean> {
    const entries = await entriesOf(this.source);
    const bytes = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
    const { bavail, bsize } = await fs.statfs(this.source);
    return bavail * bsize > bytes + SPARE_BYTES;
  }

  async update(): Promise<void> {
    const settledBefore = Date.now() - FILE_TIME_STEP_MS;
    const entries = await entriesOf(this.source);
    await fs.mkdir(this.folder, { recursive: true, mode: 0o700 });
    for (const name of this.stamps.keys()) if (!entries.has(name)) await this.drop(name);
    for (const [name, stats] of entries) {
      const stamp = `${stats.ino} ${stats.size} ${stats.mtimeMs}`;
      if (this.stamps.get(name) === stamp) continue;
      const target = path.join(this.folder, name);
      if (stats.isDirectory()) await fs.mkdir(target, { recursive: true });
      else await fs.copyFile(path.join(this.source, name), target, fs.constants.COPYFILE_FICLONE).catch(unlessGone);
      this.stamps.set(name, stats.mtimeMs < settledBefore ? stamp : null);
    }
  }

  remove(): Promise<void> {
    this.stamps.clear();
    return fs.rm(this.folder, { recursive: true, force: true });
  }

  private drop(name: string): Promise<void> {
    this.stamps.delete(name);
    return fs.rm(path.join(this.folder, name), { recursive: true, force: true });
  }
}
