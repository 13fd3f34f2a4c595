import type { ErrorBody, OwnerVersion, Report } from '@landslide/domain';
import { blankEntry, type Entry, type Version } from './entry';
import { queueVersion } from './filing';
import { cameTooLate, editSuperseded } from './notices';
import { saysTheSame, versionOf } from './version';

/** Replies can overtake each other. `updatedAt` tells too, since a restore takes revisions back. */
const isNewer = (report: Report, known: Report | null) =>
  !known || report.revision > known.revision || report.updatedAt > known.updatedAt;

const isSameVersion = (stored: OwnerVersion | null, version: Version) =>
  stored?.updatedAt === version.updatedAt && saysTheSame(stored, version);

const delivered = (entry: Entry): Entry => ({ ...entry, unsent: null, wait: null });

/** Clears the unsent work that the report shows to have arrived, and no other. */
function settle(entry: Entry, report: Report): Entry {
  const version = entry.unsent?.version;
  const decisions = entry.decisions.filter(({ id }) => !report.statusEvents.some((event) => event.id === id));
  const next = { ...entry, decisions, unsentWeather: report.weather ? null : entry.unsentWeather };
  if (!version) return next;
  if (isSameVersion(report, version)) return delivered(next);
  if (!isSameVersion(report.lateVersion, version)) return next;
  return cameTooLate(delivered(next), version);
}

/** The server holds one late version. If a restore or the owner's other device takes it, its text stays here. */
function keepLostLateText(entry: Entry, report: Report): Entry {
  const late = entry.remote?.lateVersion;
  if (!entry.isMine || !late) return entry;
  const isReplacedFromHere = entry.unsent && isSameVersion(report.lateVersion, entry.unsent.version);
  const isStillHeld = [report.description, report.lateVersion?.description].includes(late.description);
  return isReplacedFromHere || isStillHeld ? entry : editSuperseded(entry, late.description);
}

/** Takes in the server's copy, from any reply. */
export function received(entry: Entry, report: Report, userId: string): Entry {
  if (!isNewer(report, entry.remote)) return entry;
  const kept = keepLostLateText(entry, report);
  return settle({ ...kept, remote: report, draft: null, isMine: report.ownerId === userId }, report);
}

/** An answer speaks only for the version that was sent; the owner may have made another since. */
const isWaitingFor = (entry: Entry, sent: Version) => entry.unsent?.version.updatedAt === sent.updatedAt;

/** The server answered `sent` with `report`: by 200, or by a 409 whose code is `conflict`. */
export function recordAnswered(
  known: Entry,
  answer: { sent: Version; report: Report; conflict: string | null },
  nowMs: number,
): Entry {
  const { sent, report, conflict } = answer;
  const entry = settle(known, report);
  if (!isWaitingFor(entry, sent)) return entry;
  const wasStored = conflict === null && report.updatedAt === sent.updatedAt;
  if (wasStored || entry.unsent?.isResend) return delivered(entry);
  if (sent.deleted && report.deleted) return delivered(entry);
  // The owner's other device made a version in the same millisecond.
  if (conflict === 'version_conflict') return queueVersion(entry, sent, nowMs);
  // A withdrawal holds for whatever the other device wrote.
  if (sent.deleted) return queueVersion(entry, { ...versionOf(report), deleted: true }, nowMs);
  if (saysTheSame(report, sent)) return delivered(entry);
  return editSuperseded(delivered(entry), sent.description);
}

export function recordRefused(entry: Entry, sent: Version, { message }: ErrorBody): Entry {
  if (!entry.unsent || !isWaitingFor(entry, sent)) return entry;
  // The server will not take it and the owner no longer wants it.
  if (sent.deleted && !entry.remote) return blankEntry(entry.id);
  return { ...entry, unsent: { ...entry.unsent, refusal: message }, wait: null };
}
