import { useEffect, useEffectEvent, useRef } from 'react';
import type { Focus } from './map-props';

/**
 * Calls `move` when the focus changes by value, so that a render never takes the map from under a finger.
 * `move` is null until the map is ready, and a change waits for it.
 */
export function useFocus(focus: Focus | undefined, move: ((focus: Focus) => void) | null) {
  const wanted = JSON.stringify(focus);
  const ready = move !== null;
  const applied = useRef(wanted);
  const apply = useEffectEvent(() => focus && move?.(focus));
  useEffect(() => {
    if (!ready || applied.current === wanted) return;
    applied.current = wanted;
    apply();
  }, [ready, wanted]);
}
