import type { DraftFields } from '@landslide/domain';
import { createRef } from 'react';
import type { ScrollView, View } from 'react-native';

type FieldName = keyof DraftFields;

const HEADROOM_PX = 8;

/** Knows where each field lies on the page, and scrolls to it. */
export function createFieldFinder() {
  const scrollRef = createRef<ScrollView>();
  const pageRef = createRef<View>();
  const places = new Map<string, View | null>();

  return {
    scrollRef,
    pageRef,
    placeOf: (name: FieldName) => (view: View | null) => void places.set(name, view),

    /** Scrolls to whichever of these fields is highest. */
    async showFirst(names: string[]): Promise<void> {
      const page = pageRef.current;
      const views = names.flatMap((name) => places.get(name) ?? []);
      if (!page || views.length === 0) return;
      const tops = await Promise.all(
        views.map(
          (view) => new Promise<number>((resolve) => view.measureLayout(page, (_, top) => resolve(top))),
        ),
      );
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - HEADROOM_PX) });
    },
  };
}
