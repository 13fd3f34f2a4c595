import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const inServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** The server as plain JavaScript, as a release runs it: quicker to start, and with no loader in its memory. */
export async function compileServer() {
  // Inside the package, so that its dependencies are found.
  mkdirSync(inServer('.cache'), { recursive: true });
  const outdir = mkdtempSync(inServer('.cache/server-'));
  await build({
    entryPoints: [inServer('src/main.ts')],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@landslide/')),
  });
  return { entry: join(outdir, 'main.js'), remove: () => rmSync(outdir, { recursive: true, force: true }) };
}
