import { LIMITS, type ListedPhoto } from '@landslide/domain';
import { createStore } from 'zustand';
import { client } from '@/lib/client';
import type { PickedPhoto } from '@/lib/photos/picked-photo';
import { preparePhoto } from '@/lib/photos/prepare-photo';

type LeftOut = 'damaged' | 'too_large' | 'not_stored' | 'no_room';

interface IntakeState {
  preparingCount: number;
  leftOut: LeftOut | null;
  /** When the library photos were taken, by photo id, where that is known. */
  takenAt: Record<string, string>;
}

interface PhotoList {
  read: () => ListedPhoto[];
  write: (photos: ListedPhoto[]) => void;
}

/** Shrinks and stores photos in the background, and lists each one only once it is safely on the device. */
export function createPhotoIntake(reportId: string, list: PhotoList) {
  const store = createStore<IntakeState>(() => ({ preparingCount: 0, leftOut: null, takenAt: {} }));
  const jobs = new Set<Promise<LeftOut | null>>();

  async function keep(picked: PickedPhoto): Promise<ListedPhoto | LeftOut> {
    const prepared = await preparePhoto(picked);
    if (!prepared.ok) return prepared.problem;
    return client.keepPhoto(reportId, prepared.photo).catch(() => 'not_stored' as const);
  }

  function finish(outcome: ListedPhoto | LeftOut, { takenAt }: PickedPhoto): LeftOut | null {
    store.setState({ preparingCount: jobs.size });
    if (typeof outcome === 'string') {
      store.setState({ leftOut: outcome });
      return outcome;
    }
    if (takenAt) store.setState((state) => ({ takenAt: { ...state.takenAt, [outcome.id]: takenAt } }));
    list.write([...list.read(), outcome]);
    return null;
  }

  return {
    store,

    add: (picked: PickedPhoto) => {
      if (list.read().length + jobs.size >= LIMITS.photosPerReport) {
        store.setState({ leftOut: 'no_room' });
        return;
      }
      const job: Promise<LeftOut | null> = keep(picked).then((outcome) => {
        jobs.delete(job);
        return finish(outcome, picked);
      });
      jobs.add(job);
      store.setState({ preparingCount: jobs.size, leftOut: null });
    },

    remove: (photoId: string) => {
      list.write(list.read().filter(({ id }) => id !== photoId));
      store.setState({ leftOut: null });
    },

    /** Waits for the photos under way. False if one of them was left out meanwhile. */
    async allArrived(): Promise<boolean> {
      while (jobs.size > 0) {
        if ((await Promise.all(jobs)).some(Boolean)) return false;
      }
      return true;
    },
  };
}

export type PhotoIntake = ReturnType<typeof createPhotoIntake>;
