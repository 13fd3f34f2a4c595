import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createFieldClient } from '@landslide/sync';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import project from '../../../../package.json' with { type: 'json' };
import { nodePorts } from '../../../../packages/sync/test/support/node-ports';
import { sampleContent, samplePhoto } from '../../../../packages/sync/test/support/samples';
import { sha256 } from '../../testing';
import { freePort, watch } from '../../testing/child';
import { createDatabase, startPostgres } from '../../testing/postgres-cluster';
import { scratchFolder } from '../../testing/scratch-folder';
import { attachTo } from '../../testing/server-process';

const inRoot = (path) => fileURLToPath(new URL(`../../../../${path}`, import.meta.url));
const COMMAND = inRoot(project.bin['landslide-field']);
const runNode = promisify(execFile);
const run = (words, env = {}) => runNode(process.execPath, [COMMAND, ...words], { env });

beforeAll(() => runNode(process.execPath, [inRoot('scripts/build-server.mjs')]));

async function serve(env) {
  const server = await attachTo(watch(spawn(process.execPath, [COMMAND, 'serve'], { env })));
  onTestFinished(() => server.end('SIGKILL'));
  return server;
}

async function phoneOf(server, email) {
  const phone = createFieldClient(nodePorts(server.url));
  onTestFinished(() => phone.close());
  await phone.open();
  await phone.signIn(email, await server.askCode(email));
  return phone;
}

async function fileWithPhoto(phone) {
  const id = randomUUID();
  const photo = samplePhoto(id);
  await phone.submit(id, sampleContent(Date.now()), [await phone.keepPhoto(id, photo)]);
  await phone.syncNow();
  return { id, sha256: sha256(photo.jpeg) };
}

async function storedOn(server) {
  const { accessToken: token } = await server.signIn('admin@example.org');
  const { reports } = await (await server.call('GET', '/reports', { token })).json();
  const stored = reports.map(async ({ id, status, photos: [photo] }) => {
    const served = await server.call('GET', photo.remoteUrl, { token });
    return [id, { status, sha256: sha256(new Uint8Array(await served.arrayBuffer())) }];
  });
  return new Map(await Promise.all(stored));
}

it('gives its version and help, and refuses what it does not know', async () => {
  expect((await run(['--version'])).stdout.trim()).toBe(project.version);
  expect((await run(['--help'])).stdout).toMatch(/serve.*backup FOLDER.*restore FOLDER/s);
  await expect(run(['backup'])).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(/Usage/) });
});

it(
  'moves a serving embedded database to a fresh cluster, where phones send again what the backup lacks',
  { timeout: 180_000 },
  async () => {
    const folder = scratchFolder();
    const common = { PORT: String(await freePort()), ADMIN_EMAILS: 'admin@example.org' };
    const small = { ...common, DATA_DIR: join(folder, 'small') };
    const before = await serve(small);
    const veteran = await phoneOf(before, 'veteran@example.org');
    const filed = [await fileWithPhoto(veteran)];

    expect((await run(['backup', join(folder, 'first')], small)).stdout).toContain('reports: 1, photos: 1');
    const newcomer = await phoneOf(before, 'newcomer@example.org');
    filed.push(await fileWithPhoto(veteran), await fileWithPhoto(newcomer));
    await before.end('SIGKILL');

    const cluster = await startPostgres();
    onTestFinished(() => cluster.stop());
    const large = {
      ...common,
      DATA_DIR: join(folder, 'large'),
      DATABASE_URL: await createDatabase(cluster.url),
    };
    await run(['restore', join(folder, 'first')], large);
    const after = await serve(large);

    await veteran.syncNow();
    await newcomer.syncNow();
    expect(newcomer.getSnapshot().session.expired).toBe(true);
    await newcomer.signIn('newcomer@example.org', await after.askCode('newcomer@example.org'));
    await newcomer.syncNow();

    expect(await storedOn(after)).toEqual(
      new Map(filed.map(({ id, sha256 }) => [id, { status: 'submitted', sha256 }])),
    );
    expect((await run(['backup', join(folder, 'second')], large)).stdout).toContain('reports: 3, photos: 3');
    expect(readdirSync(join(folder, 'second'))).toEqual(['database.jsonl.gz', 'manifest.json', 'photos']);
  },
);
