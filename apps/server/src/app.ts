import compress from '@fastify/compress';
import { alerts } from './alerts';
import { areas } from './areas';
import { assessments } from './assessments';
import { addAuth } from './auth';
import { addGuard } from './auth/guard';
import { openSessions } from './auth/sessions';
import type { Context } from './context';
import { directory } from './directory';
import { feeds } from './feeds';
import { health } from './http/health';
import { addOpenApi } from './http/openapi';
import { createServer } from './http/server';
import type { App, Subject } from './http/subject';
import { webApp } from './http/web-app';
import { photos } from './photos';
import { rain } from './rain';
import { reports } from './reports';
import { search } from './search';
import { weather } from './weather';

const SUBJECTS = [
  health,
  reports,
  photos,
  directory,
  areas,
  weather,
  rain,
  assessments,
  search,
  feeds,
  alerts,
  webApp,
];

/** A reply this small fits the first few packets, and compressing it would save no round trip. */
const COMPRESS_FROM_BYTES = 4096;

/** The whole API, not yet listening and with no job started. `prepare` may add hooks ahead of all routes. */
export async function buildApp(context: Context, prepare?: (app: App) => void): Promise<App> {
  const app = createServer(context);
  prepare?.(app);

  const sessions = await openSessions(context);
  addGuard(app, context, sessions);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  await addOpenApi(app);

  const auth: Subject = (scope) => addAuth(scope, context, sessions);
  for (const subject of [auth, ...SUBJECTS]) {
    await app.register(async (scope: App) => {
      await subject(scope, context);
    });
  }
  await app.ready();
  return app;
}
