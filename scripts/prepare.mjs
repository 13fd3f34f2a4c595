// npm runs this before it packs the project or installs it from git, and also after a plain install.
import { installPackages } from './install-packages.mjs';
import { runOrExit } from './run.mjs';

const isPlainInstall = ['install', 'ci'].includes(process.env.npm_command ?? '');
// npm sets this while it installs a git dependency's own packages.
const isFromGit = '_PACOTE_NO_PREPARE_' in process.env;

if (!isPlainInstall) installPackages();
if (!isPlainInstall || isFromGit) {
  runOrExit('node', ['apps/mobile/build-web.mjs']);
  runOrExit('node', ['scripts/build-server.mjs']);
}
