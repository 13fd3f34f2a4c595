import type * as Phone from './crash-reports';

/** Crashlytics has no browser library. */
export const reportFault: typeof Phone.reportFault = ({ stage, code }) => {
  console.warn(`sync.${stage}.${code}`);
};
