import type { Page } from '@playwright/test';

/** Waits until the app can open with no network. The test must allow service workers. */
export async function untilKeptOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
}
