import { fixEvent } from './events';
import type * as Phone from './receiver';

// expo-location's browser watch drops errors, so a refusal would look like a slow fix.
export const startReceiver: typeof Phone.startReceiver = (listener) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => listener(fixEvent(coords)),
    (error) => listener({ kind: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix' }),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
