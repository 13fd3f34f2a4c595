import fs from 'node:fs/promises';

const RESERVE_MAX_BYTES = 512 * 1024 * 1024;
const RESERVE_SHARE = 0.05;
const CHECK_EVERY_MS = 1000;

async function hasRoom(folder: string): Promise<boolean> {
  const { bavail, blocks, bsize } = await fs.statfs(folder);
  return bavail * bsize >= Math.min(RESERVE_MAX_BYTES, blocks * bsize * RESERVE_SHARE);
}

/** Returns the check that refuses photos just before the disk is full, which leaves room for reports' words. */
export function diskReserve(folder: string): () => Promise<void> {
  let trustedUntilMs = 0;
  return async () => {
    if (performance.now() < trustedUntilMs) return;
    if (!(await hasRoom(folder)))
      throw Object.assign(new Error('The disk is down to its reserve'), { code: 'ENOSPC' });
    trustedUntilMs = performance.now() + CHECK_EVERY_MS;
  };
}
