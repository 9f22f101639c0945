import fs from "node:fs";

/** Two segments of the write-ahead log. */
const WORKING_ROOM_BYTES = 32 * 1024 * 1024;

/** Tries a real write, since the free space that a disk reports leaves out quotas. */
export async function hasRoom(folder: string): Promise<boolean> {
  const probe = `${folder}.probe`;
  try {
    await fs.promises.writeFile(probe, Buffer.alloc(WORKING_ROOM_BYTES, 1));
    return true;
  } catch {
    return false;
  } finally {
    await fs.promises.rm(probe, { force: true });
  }
}
