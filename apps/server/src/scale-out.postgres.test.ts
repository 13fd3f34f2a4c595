import { once } from 'node:events';
import { request } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { program } from '../../../testing/prerequisites';
import { makePhoto, postgresUrl, reportBody, scratchFolder } from '../testing';
import { freePort } from '../testing/child';
import { compileServer } from '../testing/compile-server';
import { postPhoto } from '../testing/post-photo';
import { createDatabase } from '../testing/postgres-cluster';
import { startS3 } from '../testing/s3';
import { spawnServer, startServer } from '../testing/server-process';

const { entry, remove } = await compileServer();
afterAll(remove);

const PATIENTLY = { timeout: 30_000 };
const email = 'lan@example.org';

/** Starts the servers at the same moment on one empty database, each with a folder of its own. */
async function startTogether(count: number, settings = {}) {
  const DATABASE_URL = await createDatabase(postgresUrl ?? '');
  const start = () => startServer({ DATABASE_URL, DATA_DIR: scratchFolder(), ...settings }, entry);
  const servers = await Promise.all(Array.from({ length: count }, start));
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.end('SIGKILL')))));
  return { servers, DATABASE_URL };
}

test('Servers that start together share codes, their limits and sign-outs, also after one is killed', async () => {
  const [one, two, three] = (await startTogether(3)).servers;
  const [code, guessedAt] = [await one.askCode(email), await one.askCode('other@example.org')];
  const verify = (server, json) => server.call('POST', '/auth/otp/verify', { json });
  const { accessToken: token } = await (await verify(two, { email, code })).json();
  for (const server of [one, two, three, one]) await server.askCode(email);
  const wrong = { email: 'other@example.org', code: guessedAt === '000000' ? '000001' : '000000' };
  await Promise.all([one, two, three, one, two].map((server) => verify(server, wrong)));
  await one.end('SIGKILL');

  expect((await two.call('POST', '/auth/otp/request', { json: { email } })).status).toBe(429);
  expect((await verify(three, { ...wrong, code: guessedAt })).status).toBe(422);
  expect((await three.call('GET', '/me', { token })).status).toBe(200);
  await two.call('POST', '/auth/sign-out', { token });
  expect((await three.call('GET', '/me', { token })).status).toBe(401);
});

test.skipIf(!program('weed'))(
  'Pieces that land on two servers, one of them then killed, make one photo in S3',
  async () => {
    const s3 = await startS3();
    onTestFinished(s3.stop);
    const [one, two, three] = (await startTogether(3, { S3_URL: s3.url })).servers;
    const { accessToken: token } = await one.signIn(email);
    const { file, listed } = await makePhoto();
    const json = reportBody({ photos: [listed] });
    await two.call('PUT', `/reports/${json.id}`, { token, json });
    const piece = async (server, from: number, to?: number) =>
      (await postPhoto(server.url, token, [json.id, listed.id], file.subarray(from, to), from)).json();

    await piece(two, 0, 200);
    await piece(one, 200, 500);
    await one.end('SIGKILL');
    expect(await piece(two, 200, 500)).toMatchObject({ code: 'wrong_offset', received: 500 });
    const { remoteUrl } = await piece(two, 500);

    expect(Buffer.from(await (await three.call('GET', remoteUrl, { token })).arrayBuffer())).toEqual(file);
    expect((await three.call('GET', `${remoteUrl}/thumbnail`, { token })).status).toBe(200);
  },
);

test('On SIGTERM a server takes no new connection, finishes the request in hand, and exits cleanly', async () => {
  const [server] = (await startTogether(1)).servers;
  const { accessToken } = await server.signIn(email);
  const body = reportBody();
  const inHand = request(`${server.url}/reports/${body.id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(inHand, 'continue');

  const exited = server.end('SIGTERM');
  await vi.waitFor(() => expect(server.call('GET', '/health')).rejects.toThrow(), PATIENTLY);
  const [reply] = await once(inHand.end(JSON.stringify(body)), 'response');

  expect(await readJson(reply)).toMatchObject({ id: body.id, status: 'submitted' });
  expect(await exited).toBe(0);
});

test('A server outlives the loss of all its database connections', async () => {
  const { servers, DATABASE_URL } = await startTogether(1);
  const { accessToken: token } = await servers[0].signIn(email);
  const operator = new pg.Client(DATABASE_URL);
  await operator.connect();
  await operator.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await operator.end();

  const json = reportBody();
  await vi.waitUntil(
    async () => (await servers[0].call('PUT', `/reports/${json.id}`, { token, json })).ok,
    PATIENTLY,
  );
  expect((await servers[0].call('GET', `/reports/${json.id}`, { token })).status).toBe(200);
});

test('A database that does not answer is named in one line, without its password', async () => {
  const server = spawnServer(
    { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/none` },
    entry,
  );

  expect(await server.exited).toBe(1);
  expect(server.output()).toMatch(/^DATABASE_URL cannot be used: connect ECONNREFUSED [\d.:]+\n$/);
});
