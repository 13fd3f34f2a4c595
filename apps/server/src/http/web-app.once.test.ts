import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { scratchFolder, testServer } from '../../testing';

const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = `entry-${'ab'.repeat(16)}.js`;

async function serving() {
  const folder = scratchFolder();
  const webDir = join(folder, '.hidden', 'web');
  mkdirSync(join(webDir, '.store'), { recursive: true });
  writeFileSync(join(webDir, '../secret.txt'), 'secret');
  const files = {
    'index.html': PAGE,
    'sw.js': '',
    '.store/font.ttf': '',
    [SCRIPT]: 'run()',
    [`${SCRIPT}.br`]: brotliCompressSync('run()'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webDir, name), content);
  return (await testServer({ env: { WEB_DIR: webDir } })).anyone;
}

test('The root leads to the app, and each of its screens gets the page', async () => {
  const browser = await serving();

  for (const path of ['/', '/app']) expect((await browser.get(path)).headers.location).toBe('/app/');
  for (const path of ['/app/', '/app/report/new?draft=1']) {
    expect(await browser.get(path, { 'accept-encoding': 'br, gzip' })).toMatchObject({
      text: PAGE,
      headers: {
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("worker-src 'self' blob:"),
      },
    });
  }
});

test('A file named by its content is cached for good and sent precompressed, unlike the service worker', async () => {
  const browser = await serving();

  expect((await browser.get(`/app/${SCRIPT}`, { 'accept-encoding': 'br' })).headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await browser.get(`/app/${SCRIPT}`)).text).toBe('run()');
  expect((await browser.get('/app/sw.js')).headers['cache-control']).toBe('no-cache');
  expect((await browser.get('/app/.store/font.ttf')).status).toBe(200);
});

test('A missing file, or one outside the folder, is 404 and never the page', async () => {
  const browser = await serving();

  for (const path of ['gone.js', '..%2Fsecret.txt', '%2e%2e%5csecret.txt', 'a%00.js'])
    expect((await browser.get(`/app/${path}`)).status).toBe(404);
});
