import fs from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { program } from '../../../../testing/prerequisites';
import { keysIn, scratchFolder } from '../../testing';
import { startS3 } from '../../testing/s3';
import { openPhotoStore } from './open-store';
import type { PhotoStore } from './store';

async function expectStoreToWork(store: PhotoStore): Promise<void> {
  const bytes = Buffer.from([0, 255, 13, 10]);
  await Promise.all(['aa/one.jpg', 'aa/two.jpg', 'bb/three.jpg'].map((key) => store.put(key, bytes)));
  await store.remove('aa/two.jpg');
  await store.remove('cc/never.jpg');

  expect([await store.get('aa/one.jpg'), await store.get('aa/two.jpg')]).toEqual([bytes, null]);
  expect(await keysIn(store)).toEqual(['aa/one.jpg', 'bb/three.jpg']);
}

describe('On disk', () => {
  test('files are written, read, listed and removed', async () => {
    await expectStoreToWork(await openPhotoStore({ s3Url: null, dataDir: scratchFolder() }));
  });

  test('the last of the disk is kept for the database, and photos are taken again once there is room', async () => {
    const dataDir = scratchFolder();
    const store = await openPhotoStore({ s3Url: null, dataDir });
    const nearlyFull = { ...(await fs.statfs(dataDir)), bsize: 1024, blocks: 1e9, bavail: 512 * 1024 - 1 };
    const statfs = vi.spyOn(fs, 'statfs').mockResolvedValue(nearlyFull);
    const refused = store.put('aa/one.jpg', Buffer.from('x')).finally(() => statfs.mockRestore());

    await expect(refused).rejects.toMatchObject({ code: 'ENOSPC' });
    await store.put('aa/two.jpg', Buffer.from('x'));
    expect(await keysIn(store)).toEqual(['aa/two.jpg']);
  });

  test('a write that cannot be moved into place fails and leaves no part behind', async () => {
    const dataDir = scratchFolder();
    const store = await openPhotoStore({ s3Url: null, dataDir });
    await fs.mkdir(join(dataDir, 'photos/aa/taken.jpg'), { recursive: true });

    await expect(store.put('aa/taken.jpg', Buffer.from('x'))).rejects.toThrow();
    expect(await keysIn(store)).toEqual([]);
  });
});

describe.skipIf(!program('weed'))('In S3', () => {
  let s3: Awaited<ReturnType<typeof startS3>>;
  const open = (s3Url: string) => openPhotoStore({ s3Url, dataDir: '' });
  beforeAll(async () => {
    s3 = await startS3();
  });
  afterAll(() => s3.stop());

  test('files are written, read, listed and removed, inside the folder that the address names', async () => {
    await (await open(`${s3.url}/other`)).put('zz/theirs.jpg', Buffer.from('x'));
    await expectStoreToWork(await open(`${s3.url}/our/photos`));
  });

  test('a listing goes on past its first page', async () => {
    const store = await open(`${s3.url}/many`);
    for (let batch = 0; batch < 91; batch++)
      await Promise.all(
        Array.from({ length: 11 }, (_, index) => store.put(`${index}/${batch}.jpg`, Buffer.alloc(0))),
      );

    expect(new Set(await keysIn(store)).size).toBe(1001);
  });

  test('a wrong secret or a missing bucket stops start-up, by name and without the secret', async () => {
    await expect(open(s3.url.replace('@', 'x@'))).rejects.toThrow(
      /^S3_URL cannot be used: the store answered 403 \w+$/,
    );
    await expect(open(`${s3.url}-absent`)).rejects.toThrow('NoSuchBucket');
  });
});
