import { eventTimeProblem, LIMITS, type ReportUpload } from '@landslide/domain';
import { invalidFields, type Refusal } from '../http/refusal';

/** The only event that the server takes from a device. */
export const queueingOf = (upload: ReportUpload) =>
  upload.statusEvents?.find(({ from, to }) => from === 'draft' && to === 'queued');

/**
 * The limits hold against the device's own time, so neither a wrong clock nor a long wait is refused.
 * An event time that was right at Submit stays right, even if the report was edited before it was sent.
 */
export function eventTimeRefusal(
  upload: ReportUpload,
  receivedAt: string,
  submittedAt?: string,
): Refusal | null {
  const problemAt = (time: string) => eventTimeProblem(upload.eventAt, Date.parse(time));
  if (submittedAt && !problemAt(submittedAt)) return null;
  // `updatedAt` never goes back, so once a clock that was a year fast is put right, no true time would pass.
  const isYearAhead = Date.parse(upload.updatedAt) - Date.parse(receivedAt) > LIMITS.eventPastMs;
  if (isYearAhead && !problemAt(receivedAt)) return null;
  const problem = problemAt(upload.updatedAt);
  return problem && invalidFields({ eventAt: problem });
}

/** A version from the future, or from longer ago than any outbox would keep it. */
export function isClockDoubtful(updatedAt: string, receivedAt: string): boolean {
  const aheadMs = Date.parse(updatedAt) - Date.parse(receivedAt);
  return aheadMs > LIMITS.eventFutureMs || -aheadMs > LIMITS.eventPastMs;
}
