import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { program } from '../../../testing/prerequisites';
import { freePort, watch } from './child';

const KEY = { accessKeyId: 'landslide', secretAccessKey: 'secret/with+signs' };
const IDENTITY = {
  name: 'landslide',
  credentials: [{ accessKey: KEY.accessKeyId, secretKey: KEY.secretAccessKey }],
  actions: ['Admin', 'Read', 'Write', 'List'],
};

/** A throwaway SeaweedFS with one empty bucket, on loopback and with its telemetry off. `url` is an `S3_URL`. */
export async function startS3() {
  const folder = mkdtempSync(join(tmpdir(), 'landslide-s3-'));
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [IDENTITY] }));
  const flags: Record<string, string | number> = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': 'false',
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 1000,
    'volume.max': 50,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: 'true',
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const port of ['port', 'port.grpc']) flags[`${part}.${port}`] = await freePort();

  const parameters = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const weed = watch(spawn(program('weed') ?? 'weed', parameters, { cwd: folder }));
  await weed.printed(/Start Seaweed S3 API Server/);

  const bucket = `127.0.0.1:${flags['s3.port']}/photos`;
  // The first write to a bucket allots its volumes, and writes that race with it can stall.
  const client = new AwsClient({ ...KEY, service: 's3' });
  for (const [method, path, body] of [
    ['PUT', ''],
    ['PUT', '/first', 'x'],
    ['DELETE', '/first'],
  ]) {
    const reply = await client.fetch(`http://${bucket}${path}`, { method, body });
    if (!reply.ok) throw new Error(`SeaweedFS is not ready: ${await reply.text()}`);
  }

  return {
    url: `http://${KEY.accessKeyId}:${encodeURIComponent(KEY.secretAccessKey)}@${bucket}`,
    async stop() {
      await weed.end('SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
