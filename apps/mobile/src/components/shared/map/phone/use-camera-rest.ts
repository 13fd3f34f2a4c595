import type { MapView } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';

const REST_AFTER_MS = 300;

type CameraListener = NonNullable<MapView['props']['onMapIdle']>;

/** Map events that call `onRest` when the camera stops. Idle alone waits for tiles, however slow the link. */
export function useCameraRest(onRest: CameraListener) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onCameraChanged: CameraListener = (state) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onRest(state), REST_AFTER_MS);
  };
  return { onMapIdle: onRest, onCameraChanged };
}
