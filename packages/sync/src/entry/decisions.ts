import type { ErrorBody } from '@landslide/domain';
import type { Entry, QueuedDecision } from './entry';

export function decisionQueued(entry: Entry, decision: QueuedDecision): Entry {
  const isDoubleTap = entry.decisions.some(
    ({ to, comment }) => to === decision.to && comment === decision.comment,
  );
  return isDoubleTap ? entry : { ...entry, decisions: [...entry.decisions, decision], wait: null };
}

export const decisionAnswered = (entry: Entry, sent: QueuedDecision): Entry => ({
  ...entry,
  decisions: entry.decisions.filter(({ id }) => id !== sent.id),
  wait: null,
});

function causeOf({ code, report }: ErrorBody) {
  if (code === 'withdrawn' || report?.deleted) return 'withdrawn';
  if (code === 'stale_decision') return 'edited';
  return code === 'illegal_move' && report?.status !== 'queued' ? 'already_decided' : 'refused';
}

/** The notice keeps the manager's comment, after any from an earlier refusal that is still unread. */
export function decisionRefused(entry: Entry, sent: QueuedDecision, refusal: ErrorBody): Entry {
  const unread = entry.notice?.kind === 'decision_not_applied' ? entry.notice.comment : null;
  const comments = [...new Set([unread, sent.comment])].filter((comment) => comment !== null);
  return {
    ...decisionAnswered(entry, sent),
    notice: {
      kind: 'decision_not_applied',
      cause: causeOf(refusal),
      to: sent.to,
      comment: comments.length > 0 ? comments.join('\n') : null,
      message: refusal.message,
    },
  };
}
