import type { DraftFields } from '@landslide/domain';
import { isFiled, type Entry } from './entry';
import { dropUnlistedPhotos } from './held-photos';
import { restates } from './restates';
import { currentVersion } from './version';

const form = (fields: DraftFields, nowMs: number) => ({ savedAt: new Date(nowMs).toISOString(), fields });

/** An autosave that fires just after Submit or Save draft has nothing new, and must not reopen the form. */
export function autosaved(entry: Entry, fields: DraftFields, nowMs: number): Entry {
  const version = currentVersion(entry);
  const isKeptAlready = version
    ? restates(fields, version)
    : JSON.stringify(entry.draft?.fields) === JSON.stringify(fields);
  if (isKeptAlready) return entry.autosave ? { ...entry, autosave: null } : entry;
  return { ...entry, autosave: form(fields, nowMs) };
}

export const formDiscarded = (entry: Entry): Entry => dropUnlistedPhotos({ ...entry, autosave: null });

/** A report that another tab filed meanwhile cannot become a draft again, so the text waits as an edit. */
export function draftSaved(entry: Entry, fields: DraftFields, nowMs: number): Entry {
  if (isFiled(entry)) return autosaved(entry, fields, nowMs);
  return formDiscarded({ ...entry, draft: form(fields, nowMs) });
}

export const draftDeleted = (entry: Entry): Entry =>
  isFiled(entry) ? entry : formDiscarded({ ...entry, draft: null });
