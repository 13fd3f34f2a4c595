import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { codeOf } from '../error-code';
import { flush } from '../flush';
import type { PhotoStore, StoredFile } from './store';

function nullIfAbsent(error: unknown): null {
  if (codeOf(error) === 'ENOENT') return null;
  throw error;
}

export async function openDiskStore(root: string): Promise<PhotoStore> {
  const durableFolders = new Set<string>();

  async function ensureFolder(folder: string): Promise<void> {
    if (durableFolders.has(folder)) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await flush(dirname(folder));
    durableFolders.add(folder);
  }

  async function* filesUnder(prefix: string): AsyncGenerator<StoredFile> {
    for (const name of await readdir(join(root, prefix))) {
      const key = posix.join(prefix, name);
      const entry = await stat(join(root, key)).catch(nullIfAbsent);
      if (entry?.isDirectory()) yield* filesUnder(key);
      else if (entry) yield { key, writtenAtMs: entry.mtimeMs };
    }
  }

  await ensureFolder(root);
  return {
    async put(key, bytes) {
      const path = join(root, key);
      const unfinished = `${path}.${randomUUID()}.part`;
      await ensureFolder(dirname(path));
      try {
        await writeFile(unfinished, bytes, { flush: true });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await flush(dirname(path));
    },
    get: (key) => readFile(join(root, key)).catch(nullIfAbsent),
    remove: (key) => rm(join(root, key), { force: true }),
    list: () => filesUnder(''),
  };
}
