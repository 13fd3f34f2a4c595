import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { program } from '../../../testing/prerequisites';
import { freePort, watch } from './child';

const KEY = { accessKeyId: 'landslide', secretAccessKey: 'secret/with+signs' };
const PARTS = ['master', 'volume', 'filer', 's3'];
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
  for (const part of PARTS)
    for (const port of ['port', 'port.grpc']) flags[`${part}.${port}`] = await freePort();

  const parameters = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const weed = watch(spawn(program('weed') ?? 'weed', parameters, { cwd: folder }));
  await weed.printed(/Start Seaweed S3 API Server/);

  const bucket = `127.0.0.1:${flags['s3.port']}/photos`;
  // A new master stalls writes for its first 15 s, from just after the first one.
  const client = new AwsClient({ ...KEY, service: 's3' });
  const objects = ['/first', '/second'];
  for (const [method, paths] of [
    ['PUT', ['', ...objects]],
    ['DELETE', objects],
  ] as const) {
    for (const path of paths) {
      const reply = await client.fetch(`http://${bucket}${path}`, {
        method,
        body: method === 'PUT' ? path : null,
      });
      if (!reply.ok) throw new Error(`SeaweedFS is not ready: ${await reply.text()}`);
    }
  }

  return {
    url: `http://${KEY.accessKeyId}:${encodeURIComponent(KEY.secretAccessKey)}@${bucket}`,
    async stop() {
      await weed.end('SIGKILL');
      const sockets = PARTS.map((part) => `/tmp/seaweedfs-${part}-grpc-${flags[`${part}.port.grpc`]}.sock`);
      for (const path of [folder, ...sockets]) rmSync(path, { recursive: true, force: true });
    },
  };
}
