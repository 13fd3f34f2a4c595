import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';

const REST_AFTER_MS = 300;

/** Map events that call `onRest` when the camera stops. Idle alone waits for tiles, however slow the link. */
export function useCameraRest(onRest: (state: MapState) => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    onMapIdle: onRest,
    onCameraChanged: (state: MapState) => {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => onRest(state), REST_AFTER_MS);
    },
  };
}
