// Bundles the command: node scripts/build-server.mjs
import { join } from 'node:path';
import { bundleServer } from './bundle-server.mjs';
import { ROOT } from './run.mjs';

// As deep as the source folder, so that paths relative to a module hold in both.
await bundleServer('cli.ts', join(ROOT, 'apps/server/dist'));
