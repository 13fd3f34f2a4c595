import type { Report } from '@landslide/domain';

export type Linkable = Pick<Report, 'id' | 'eventAt' | 'assessment'>;

/** The report whose assessment changes, and what it then points to. */
export interface LinkChange {
  on: Linkable;
  sameAs: string | null;
}

/** The report and each one that its links lead to. The server refuses cycles. */
function chainFrom(report: Linkable, known: readonly Linkable[]): Linkable[] {
  const others = known.filter(({ id }) => id !== report.id);
  const next = others.find(({ id }) => id === report.assessment?.sameAs);
  return next ? [report, ...chainFrom(next, others)] : [report];
}

/** Joins two events without undoing a link, and points the later at the earlier so that its id lasts. */
export function linking(report: Linkable, other: Linkable, known: readonly Linkable[]): LinkChange {
  const head = chainFrom(report, known).at(-1) ?? report;
  const otherFollows = !other.assessment?.sameAs && other.eventAt > head.eventAt;
  return otherFollows ? { on: other, sameAs: head.id } : { on: head, sameAs: other.id };
}

/** Cuts the one link that parts the two. */
export function unlinking(report: Linkable, other: Linkable, known: readonly Linkable[]): LinkChange {
  const leadsToOther = chainFrom(report, known).some(({ id }) => id === other.id);
  return { on: leadsToOther ? report : other, sameAs: null };
}
