import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { makePhoto, postgresUrl, testServer } from '../../testing';
import { createDatabase } from '../../testing/postgres-cluster';
import { scratchFolder } from '../../testing/scratch-folder';
import { readConfig } from '../config';
import { openDatabase } from '../db/open';
import { openPhotoStore } from '../photos/open-store';
import { backUp } from './back-up';
import { restore } from './restore';

const newSite = async () =>
  readConfig({ DATABASE_URL: await createDatabase(postgresUrl), DATA_DIR: scratchFolder() });

async function serverOn(config) {
  const db = await openDatabase(config);
  onTestFinished(() => db.destroy());
  return testServer({ db, photos: await openPhotoStore(config) });
}

async function siteWithReport() {
  const config = await newSite();
  const server = await serverOn(config);
  const admin = await server.signIn('admin');
  const photo = await makePhoto();
  const { id } = await admin.file({
    photos: [photo.listed],
    description: 'Sạt lở "lớn"\n\\ trên đường \u2028 🌧',
    lat: 0.1 + 0.2,
  });
  await admin.upload(id, photo.listed.id, photo.file);
  const report = await admin.decide(id, 'verified');
  await server.context.jobs.run('cap');
  const [{ key }] = (await server.db.selectFrom('reports').select('photos').executeTakeFirst()).photos;
  return { config, admin, report, key, folder: join(scratchFolder(), 'backup') };
}

it('gives back the same reports, photos and sign-ins, and voids the old cursors', async () => {
  const { config, admin, report, folder } = await siteWithReport();
  const { cursor } = (await admin.get('/reports')).body;
  await backUp(config, folder);
  const target = await newSite();
  await restore(target, folder);

  const sameAdmin = (await serverOn(target)).withToken(admin.accessToken);
  expect((await sameAdmin.get(`/reports?since=${cursor}`)).body.reports).toEqual([report]);
  const { remoteUrl } = report.photos[0];
  expect((await sameAdmin.get(remoteUrl)).bytes).toEqual((await admin.get(remoteUrl)).bytes);
  await sameAdmin.decide(report.id, 'resolved');
  expect((await sameAdmin.get('/cap/feed.atom')).text.match(/<entry>/g)).toHaveLength(2);
});

it('overwrites neither a database nor a backup', async () => {
  const { config, folder } = await siteWithReport();
  await backUp(config, folder);
  await expect(backUp(config, folder)).rejects.toThrow(/not empty/);
  await expect(restore(config, folder)).rejects.toThrow(/in use already/);
});

it('refuses a damaged backup and leaves the database empty for another try', async () => {
  const { config, key, folder } = await siteWithReport();
  await backUp(config, folder);
  const target = await newSite();

  for (const [file, cause] of [
    [join('photos', key), /missing or damaged/],
    ['database.jsonl.gz', /unexpected end|cut short/],
  ]) {
    const path = join(folder, file);
    const whole = readFileSync(path);
    truncateSync(path, whole.length - 100);
    await expect(restore(target, folder)).rejects.toThrow(cause);
    writeFileSync(path, whole);
  }
  await expect(restore(target, scratchFolder())).rejects.toThrow(/not a finished backup/);
  expect(await restore(target, folder)).toMatchObject({ reports: 1, photos: 1 });
});

it('restores a photo that went during the backup as one that is still owed', async () => {
  const { config, admin, report, key, folder } = await siteWithReport();
  rmSync(join(config.dataDir, 'photos', key));
  expect((await backUp(config, folder)).missingPhotos).toEqual([key]);
  const target = await newSite();
  await restore(target, folder);

  const restored = await (await serverOn(target)).withToken(admin.accessToken).read(report.id);
  expect(restored.photos).toMatchObject([{ remoteUrl: null, uploadState: 'pending' }]);
});
