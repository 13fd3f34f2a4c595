import { readFileSync, readlinkSync } from 'node:fs';

/** Null where `/proc` cannot say, as on any system but Linux. */
function fromProc(read: () => string | undefined): string | null {
  try {
    return read() ?? null;
  } catch {
    return null;
  }
}

/** A process id means one process only within one boot and one container. */
const processTable = () =>
  fromProc(() => {
    const boot = readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim();
    return `${boot}-${readlinkSync('/proc/self/ns/pid').replace(/\D/g, '')}`;
  });

const START_TIME_FIELD = 19;

/** Tells a process from a later one with the same id. Null once it has died. */
const startTimeOf = (pid: string) =>
  fromProc(() => {
    const fields = readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ').at(-1)?.split(' ');
    return fields?.[0] === 'Z' ? undefined : fields?.[START_TIME_FIELD];
  });

/** A name for this process that no other ever has. */
export const ownHolderName = () => [processTable(), process.pid, startTimeOf(String(process.pid))].join('_');

export function fateOf(holderName: string): 'alive' | 'dead' | 'unknown' {
  const [table, pid = '', startTime] = holderName.split('_');
  if (table !== processTable()) return 'unknown';
  return startTimeOf(pid) === startTime ? 'alive' : 'dead';
}
