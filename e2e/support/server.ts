import type { Db } from '../../apps/server/src/db/schema';
import { UNCONTESTED } from '../../apps/server/src/jobs/lease';
import { makePhoto } from '../../apps/server/testing/factories';
import { buildTestApp } from '../../apps/server/testing/test-app';

/** The real server on a loopback port and the real clock, serving the build in `WEB_DIR` or apps/mobile/dist. */
export async function startTestServer(db: Db, settings: Record<string, string>) {
  let url = '';
  const server = await buildTestApp(db, {
    clock: Date,
    publicUrl: () => url,
    env: { LOG_LEVEL: 'warn', WEB_DIR: process.env.WEB_DIR ?? '', ...settings },
  });
  url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const stopJobs = server.context.jobs.start(UNCONTESTED);

  /** An account with an API client, whose reports are dated now unless `changes` says otherwise. */
  async function signIn(...who: Parameters<typeof server.signIn>) {
    const account = await server.signIn(...who);

    function file(changes: object = {}) {
      const now = new Date().toISOString();
      return account.file({ eventAt: now, createdAt: now, updatedAt: now, ...changes });
    }

    /** Lists `listed` photos, and uploads the first `sent` of them. */
    async function fileWithPhotos(listed: number, sent = listed, changes: object = {}) {
      const photos = await Promise.all(Array.from({ length: listed }, () => makePhoto()));
      const { id } = await file({ photos: photos.map((photo) => photo.listed), ...changes });
      for (const photo of photos.slice(0, sent)) await account.upload(id, photo.listed.id, photo.file);
      return account.read(id);
    }

    return { ...account, file, fileWithPhotos };
  }

  async function close() {
    await stopJobs();
    const closed = server.app.close();
    server.app.server.closeAllConnections();
    await closed;
  }

  return { ...server, url, signIn, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Account = Awaited<ReturnType<TestServer['signIn']>>;
