import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { photoPath } from '@landslide/domain';
import { expect, test, vi } from 'vitest';
import { keysIn, makePhoto, multipartOf, testServer } from '../../testing';
import { IN_MEMORY_MAX_BYTES } from './uploads';

test('Past the memory budget large uploads wait and small ones pass, and cut uploads give their share back', async () => {
  let begun = 0;
  const server = await testServer({ prepare: (app) => app.addHook('preHandler', async () => void begun++) });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const owner = await server.signIn();
  const { id } = await owner.file();
  const { file } = await makePhoto();
  const { headers, payload } = multipartOf(file);

  // Twice as many as fit, so that some are cut while reading and some while waiting.
  const declaredBytes = IN_MEMORY_MAX_BYTES / 8;
  const stalled = Array.from({ length: 16 }, () => {
    const upload = request(url + photoPath(id, randomUUID()), {
      method: 'POST',
      headers: { ...headers, authorization: `Bearer ${owner.accessToken}`, 'content-length': declaredBytes },
    });
    upload.on('error', () => undefined).write(payload.subarray(0, 1000));
    return upload;
  });
  await vi.waitUntil(() => begun === 1 + stalled.length, { timeout: 30_000 });

  const large = owner.upload(id, randomUUID(), Buffer.concat([file], 100_000));
  for (const round of [1, 2])
    expect([round, (await owner.upload(id, randomUUID(), file)).status]).toEqual([round, 200]);
  expect(await keysIn(server.context.photos)).toHaveLength(2);

  for (const upload of stalled.toReversed()) upload.destroy();
  expect((await large).status).toBe(200);
  expect(await keysIn(server.context.photos)).toHaveLength(3);
});
