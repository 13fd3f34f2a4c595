/** One thing that a person asked of the app. Only a confirmed one was promised; the others may have been kept. */
interface Wish {
  device: string;
  isConfirmed: boolean;
}

export interface Writing extends Wish {
  description: string;
  photoIds: string[];
}

export interface Ruling extends Wish {
  comment: string;
}

export interface ReportWishes {
  owner: string;
  writings: Writing[];
  withdrawals: Wish[];
  rulings: Ruling[];
}

/** What people did, recorded apart from the engine, to hold the end state against. */
export function createLedger() {
  const reports = new Map<string, ReportWishes>();
  return {
    reports,
    photoHashes: new Map<string, string>(),
    of(id: string, owner = ''): ReportWishes {
      const wishes = reports.get(id) ?? { owner, writings: [], withdrawals: [], rulings: [] };
      reports.set(id, wishes);
      return wishes;
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;

export async function wish<Item extends Wish>(
  list: Item[],
  item: Item,
  command: Promise<void>,
): Promise<void> {
  list.push(item);
  await command;
  item.isConfirmed = true;
}
