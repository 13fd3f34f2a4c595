import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Config } from '../config';
import { connectDatabase } from '../db/open';
import { flush } from '../flush';
import { openDiskStore } from '../photos/disk-store';
import { openPhotoStore } from '../photos/open-store';
import { StartupError } from '../startup-error';
import { askForDump } from './channel';
import { copyPhotos } from './copy-photos';
import { dumpDatabase } from './dump';
import { filesIn, FORMAT_VERSION, pathsIn, readDump, reportsIn, type Manifest } from './format';

const OWNER_ONLY = { mode: 0o600, flush: true };

async function writeDump(config: Config, file: string): Promise<void> {
  const served = config.databaseUrl ? null : await askForDump(config.dataDir);
  if (served) return pipeline(served, createWriteStream(file, OWNER_ONLY));
  const db = await connectDatabase(config);
  await dumpDatabase(db, createWriteStream(file, OWNER_ONLY)).finally(() => db.destroy());
}

/** Writes the database and every photo that it names into a new folder, while servers go on serving. */
export async function backUp(config: Config, folder: string): Promise<Manifest> {
  if (!config.databaseUrl && !existsSync(join(config.dataDir, 'database'))) {
    throw new StartupError(`DATA_DIR ${config.dataDir} holds no database, and DATABASE_URL is not set.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new StartupError(`${folder} is not empty. Name a new folder.`);

  const paths = pathsIn(folder);
  const madeAt = new Date().toISOString();
  await writeDump(config, paths.database);

  const manifest: Manifest = { format: FORMAT_VERSION, madeAt, reports: 0, photos: 0, missingPhotos: [] };
  const [from, to] = [await openPhotoStore(config), await openDiskStore(paths.photos)];
  for await (const line of readDump(paths.database)) {
    const files = filesIn(line);
    const missing = await copyPhotos(files, from, to);
    manifest.reports += reportsIn(line).length;
    manifest.photos += files.size - missing.length;
    manifest.missingPhotos.push(...missing);
  }
  if (manifest.photos === 0 && manifest.missingPhotos.length > 1) {
    throw new StartupError(
      'None of the photos is in the photo store. Give the same DATA_DIR or S3_URL as the server.',
    );
  }
  await writeFile(paths.manifest, `${JSON.stringify(manifest, null, 2)}\n`, OWNER_ONLY);
  await flush(folder);
  return manifest;
}
