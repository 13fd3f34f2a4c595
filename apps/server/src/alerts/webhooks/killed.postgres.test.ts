import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { postgresUrl, reportBody } from '../../../testing';
import { httpReceiver } from '../../../testing/http-receiver';
import { createDatabase } from '../../../testing/postgres-cluster';
import { startServer } from '../../../testing/server-process';

it('finishes from another process the deliveries that a killed one left', { timeout: 90_000 }, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'landslide-webhooks-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const settings = {
    DATABASE_URL: await createDatabase(postgresUrl),
    DATA_DIR: folder,
    ADMIN_EMAILS: 'admin@example.org',
    WEBHOOK_ALLOW_PRIVATE: 'true',
  };
  const receiver = await httpReceiver(() => undefined);
  const doomed = await startServer(settings);
  onTestFinished(() => doomed.end('SIGKILL'));
  const { accessToken: token } = await doomed.signIn('admin@example.org');
  await doomed.call('POST', '/webhooks', { token, json: { url: receiver.url } });
  for (const json of Array.from({ length: 30 }, () => reportBody())) {
    await doomed.call('PUT', `/reports/${json.id}`, { token, json });
  }
  await vi.waitUntil(() => receiver.requests.length > 0, { timeout: 20_000 });
  await doomed.end('SIGKILL');

  const mirror = new Map();
  receiver.answer = (response, body) =>
    response.end(void mirror.set(JSON.parse(body).data.id, JSON.parse(body).data));
  const heir = await startServer({ ...settings, PUBLIC_URL: doomed.url });
  onTestFinished(() => heir.end('SIGKILL'));
  await vi.waitUntil(() => mirror.size === 30, { timeout: 60_000 });

  const { reports } = await (await heir.call('GET', '/feeds/changes', { token })).json();
  expect(mirror).toEqual(new Map(reports.map((row) => [row.id, row])));
});
