import { installPackages } from './install-packages.mjs';
import { runOrExit } from './run.mjs';

installPackages();
runOrExit('node', ['apps/mobile/build-web.mjs']);

const isDemo = process.argv.includes('--demo');
const printsCodes = isDemo || !process.env.SMTP_URL;
// Codes are printed only on loopback, and nobody can receive mail at example.org.
if (printsCodes) process.env.ADMIN_EMAILS ||= 'admin@example.org';

const { register } = await import('tsx/esm/api');
register();
await import(isDemo ? '../apps/server/demo/main.ts' : '../apps/server/src/main.ts');

console.log(`
Open that address in a browser and sign in:
  as a reporter, with any e-mail address, such as reporter@example.org
  as an admin and manager, with ${process.env.ADMIN_EMAILS || 'an address that you list in ADMIN_EMAILS'}
The six-digit code ${printsCodes ? 'is printed here' : 'comes by e-mail'}.`);
