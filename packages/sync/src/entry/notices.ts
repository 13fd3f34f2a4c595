import type { Entry, Version } from './entry';

/** An unread notice may hold the only copy of someone's text, so a later notice never replaces that. */
const unreadText = ({ notice }: Entry) => (notice?.kind === 'edit_superseded' ? notice.description : null);

export function editSuperseded(entry: Entry, description: string): Entry {
  const unread = unreadText(entry);
  if (unread?.includes(description)) return entry;
  const kept = unread === null ? description : `${unread}\n\n${description}`;
  return { ...entry, notice: { kind: 'edit_superseded', description: kept } };
}

export function cameTooLate(entry: Entry, version: Version): Entry {
  if (unreadText(entry) !== null) return entry;
  return { ...entry, notice: { kind: version.deleted ? 'withdrawal_too_late' : 'edit_too_late' } };
}
