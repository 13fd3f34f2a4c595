import type { User } from '@landslide/domain';
import type { Entry } from '../entry/entry';
import { isInOutbox, type Draft, type ReportView, type Snapshot } from '../snapshot';
import { deliveryOf, type Activity } from './delivery';
import { reportViewOf } from './report-view';

export type Lists = Pick<Snapshot, 'reports' | 'drafts' | 'openForms'>;

export const NO_LISTS: Lists = { reports: [], drafts: [], openForms: [] };

const newestFirst = (a: string, b: string) => Number(a < b) - Number(a > b);

function keepIfSame<Item>(before: readonly Item[], after: Item[], isSame: (a: Item, b?: Item) => boolean) {
  return before.length === after.length && before.every((item, index) => isSame(item, after[index]))
    ? before
    : after;
}

function listForms(before: readonly Draft[], entries: readonly Entry[], slot: 'draft' | 'autosave') {
  const forms: Draft[] = [];
  for (const { id, [slot]: form } of entries) if (form) forms.push({ id, ...form });
  forms.sort((a, b) => newestFirst(a.savedAt, b.savedAt));
  return keepIfSame(before, forms, (a, b) => a.fields === b?.fields);
}

/** Builds the snapshot's lists, keeping the identity of whatever has not changed. */
export function createLister() {
  let views = new WeakMap<Entry, ReportView | null>();
  let last: { lists: Lists; user: User | null } = { lists: NO_LISTS, user: null };

  /** The view of an unchanged entry can still change with its wait, or when its photo's turn comes. */
  function isCurrent(view: ReportView | null, entry: Entry, activity: Activity): boolean {
    if (!view || !isInOutbox(view)) return true;
    const isUploadShown = view.photos.every(
      ({ id, uploadState }) => (uploadState === 'uploading') === (id === activity.uploadingId),
    );
    if (!isUploadShown || !('nextTryAt' in view.delivery)) return isUploadShown;
    const delivery = deliveryOf(entry, activity);
    return 'nextTryAt' in delivery && delivery.nextTryAt === view.delivery.nextTryAt;
  }

  return (entries: readonly Entry[], user: User, activity: Activity): Lists => {
    if (user !== last.user) views = new WeakMap();
    const reports: ReportView[] = [];
    for (const entry of entries) {
      let view = views.get(entry);
      if (view === undefined || !isCurrent(view, entry, activity)) {
        view = reportViewOf(entry, user, activity);
        views.set(entry, view);
      }
      if (view) reports.push(view);
    }
    reports.sort((a, b) => newestFirst(a.createdAt, b.createdAt) || newestFirst(a.id, b.id));
    const lists = {
      reports: keepIfSame(last.lists.reports, reports, (a, b) => a === b),
      drafts: listForms(last.lists.drafts, entries, 'draft'),
      openForms: listForms(last.lists.openForms, entries, 'autosave'),
    };
    last = { lists, user };
    return lists;
  };
}
