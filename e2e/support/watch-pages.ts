import type { BrowserContext } from '@playwright/test';

const STAYS_HERE = /^(blob:|data:|https?:\/\/(127\.0\.0\.1|localhost)[:/])/;

/** Adds to `faults` each request for another machine and each uncaught error. */
export function watchPages(context: BrowserContext, faults: string[]): void {
  context.on('request', (request) => {
    if (!STAYS_HERE.test(request.url())) faults.push(`A request left loopback: ${request.url()}`);
  });
  context.on('weberror', (thrown) =>
    faults.push(`Uncaught: ${thrown.error().stack ?? thrown.error().message}`),
  );
}
