import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { bundleServer } from '../../../scripts/bundle-server.mjs';

/** The server bundled as a release is: quicker to start, and with no TypeScript loader in its memory. */
export async function compileServer() {
  // Inside the checkout, so that its dependencies are found.
  const outdir = fileURLToPath(new URL(`../.cache/server-${randomUUID()}`, import.meta.url));
  await bundleServer('main.ts', outdir);
  return { entry: join(outdir, 'main.js'), remove: () => rmSync(outdir, { recursive: true, force: true }) };
}
