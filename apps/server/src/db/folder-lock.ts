import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { codeOf } from '../error-code';
import { StartupError } from '../startup-error';

const STALE_MS = 10_000;
const RETRY_MS = 250;

/** Two processes on one embedded database corrupt it. Returns the function that unlocks. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    return await lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: STALE_MS,
      update: 1000,
      retries: { retries: (STALE_MS + 2000) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
    });
  } catch (error) {
    if (codeOf(error) !== 'ELOCKED') throw error;
    throw new StartupError(`DATA_DIR ${folder} is in use by another server.`);
  }
}
