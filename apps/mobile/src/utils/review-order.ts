import { isDecided, urgencyRank } from '@landslide/domain';
import type { ReportView } from '@landslide/sync';

export const REVIEW_STAGES = ['toReview', 'toResolve', 'closed', 'withdrawn'] as const;
export type ReviewStage = (typeof REVIEW_STAGES)[number];

/** What a manager has left to do with a report. Null while it is only on this device. */
export function reviewStageOf({ receivedAt, deleted, status }: ReportView): ReviewStage | null {
  if (receivedAt === null) return null;
  if (deleted) return 'withdrawn';
  if (!isDecided(status)) return 'toReview';
  return status === 'verified' ? 'toResolve' : 'closed';
}

/** Reports of equal urgency keep their order. */
export const mostUrgentFirst = (reports: readonly ReportView[]) =>
  [...reports].sort((a, b) => urgencyRank(b.urgency) - urgencyRank(a.urgency));
