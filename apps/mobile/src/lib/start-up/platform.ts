import { reportFault, startCrashReports } from '../crash-reports';
import { scheduleBackgroundSync } from './background-sync';

/** Runs before the router loads: a background launch draws no screen, and drops a task that is not defined. */
export function startPlatform(): void {
  Promise.all([scheduleBackgroundSync(), startCrashReports()]).catch(() =>
    reportFault({ stage: 'open', code: 'unexpected' }),
  );
}
