import { blankEntry } from '../entry/entry';
import type { LaneContext } from '../lanes/lane';
import { readBookmark, rewound, writeBookmark } from './bookmark';
import { dropCache } from './eviction';

/** The bookmark goes back first, so that a stop halfway cannot leave a gap in the cache. */
function rewindThen({ ports, shelf }: LaneContext, drop: () => Promise<unknown>): Promise<unknown> {
  return ports.tabs.exclusively(shelf.keyOf('pull'), async () => {
    const bookmark = await readBookmark(shelf);
    if (bookmark) await writeBookmark(shelf, rewound(bookmark));
    return drop();
  });
}

/** At sign-out, other people's reports leave the device. The person's own stay for their return. */
export async function forgetOthers(context: LaneContext): Promise<void> {
  const { entries } = context;
  if (entries.all().some(({ isMine }) => !isMine)) await rewindThen(context, () => dropCache(entries));
}

export async function forgetEverything(context: LaneContext): Promise<void> {
  const { entries } = context;
  await rewindThen(context, () =>
    Promise.all(entries.all().map(({ id }) => entries.change(id, () => blankEntry(id)))),
  );
}
