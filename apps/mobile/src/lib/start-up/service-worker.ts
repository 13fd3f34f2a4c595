const WORKER_ADDRESS = '/app/sw.js';
const OPEN_TAB_LOCK = 'open-tab';
// After a reload, the page before this one takes a moment to let go of the lock.
const ALONE_WITHIN_MS = 1000;

/** Every open tab shares the lock, so it can be had alone only when there is no other. */
const isOnlyTab = () =>
  navigator.locks
    .request(OPEN_TAB_LOCK, { signal: AbortSignal.timeout(ALONE_WITHIN_MS) }, () => true)
    .catch(() => false);

/**
 * A new version waits until no tab needs the old one's files, and a reload alone does not end that wait.
 * So a lone tab takes it as it starts, before anything has been typed.
 */
async function takeWaitingVersion() {
  const waiting = (await navigator.serviceWorker.getRegistration(WORKER_ADDRESS))?.waiting;
  if (!waiting || !(await isOnlyTab())) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Keeps a copy of the browser build, so that it opens with no network. */
export async function keepAppOffline(): Promise<void> {
  await takeWaitingVersion();
  void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => undefined));
  await navigator.serviceWorker.register(WORKER_ADDRESS);
}
