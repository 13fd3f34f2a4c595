const WORKER_ADDRESS = '/app/sw.js';
const OPEN_TAB_LOCK = 'open-tab';

async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB_LOCK).length <= 1;
}

/**
 * A new version waits until no tab needs the old one's files, and a reload alone does not end that wait.
 * So a lone tab takes it as it starts, before anything can have been typed.
 */
async function takeWaitingVersion() {
  const waiting = (await navigator.serviceWorker.getRegistration(WORKER_ADDRESS))?.waiting;
  if (!waiting || !(await isOnlyTab())) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Keeps a copy of the browser build, so that it opens with no network. */
export async function keepAppOffline(): Promise<void> {
  void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => undefined));
  await takeWaitingVersion();
  await navigator.serviceWorker.register(WORKER_ADDRESS);
}
