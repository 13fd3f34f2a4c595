import type { Status } from '@landslide/domain';
import type { Draft, ReportView, Snapshot } from '@landslide/sync';
import { mostUrgentFirst, REVIEW_STAGES, reviewStageOf, type ReviewStage } from '@/utils/review-order';

export type ListName = 'mine' | 'incoming';
type Group = ReviewStage | 'drafts' | 'filed';

export type ListItem =
  | { id: string; group: Group; count: number }
  | { id: string; draft: Draft }
  | { id: string; report: ReportView };

const headed = (group: Group, rows: ListItem[]): ListItem[] =>
  rows.length > 0 ? [{ id: group, group, count: rows.length }, ...rows] : [];

const reportRows = (reports: readonly ReportView[]) => reports.map((report) => ({ id: report.id, report }));

/** The rows of a list under their headings. */
export function listItems(
  { reports, drafts }: Pick<Snapshot, 'reports' | 'drafts'>,
  list: ListName,
  status: Status | undefined,
): ListItem[] {
  const matching = status ? reports.filter((report) => report.status === status && !report.deleted) : reports;

  if (list === 'incoming') {
    return REVIEW_STAGES.flatMap((stage) => {
      const inStage = matching.filter((report) => reviewStageOf(report) === stage);
      const stillOpen = stage === 'toReview' || stage === 'toResolve';
      return headed(stage, reportRows(stillOpen ? mostUrgentFirst(inStage) : inStage));
    });
  }

  const mine = matching.filter(({ isMine }) => isMine);
  const shownDrafts = !status || status === 'draft' ? drafts : [];
  return [
    ...headed(
      'drafts',
      shownDrafts.map((draft) => ({ id: `draft ${draft.id}`, draft })),
    ),
    ...headed('filed', reportRows(mine.filter(({ deleted }) => !deleted))),
    ...headed('withdrawn', reportRows(mine.filter(({ deleted }) => deleted))),
  ];
}
