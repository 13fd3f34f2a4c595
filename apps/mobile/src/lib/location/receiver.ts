import * as Location from 'expo-location';
import { fixEvent, type LocationListener } from './events';
import { freshnessTest } from './freshness';

const OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Otherwise someone who stands still never gets a better fix.
  distanceInterval: 0,
};

async function subscribe(listener: LocationListener, isWanted: () => boolean) {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) listener({ kind: 'denied' });
  if (!granted || !isWanted()) return null;
  const isFresh = freshnessTest();
  return Location.watchPositionAsync(
    OPTIONS,
    ({ coords, timestamp }) => {
      if (isFresh(timestamp, Date.now())) listener(fixEvent(coords));
    },
    () => listener({ kind: 'no_fix' }),
  );
}

/** Asks for permission and turns the receiver on. Returns the function that turns it off. */
export function startReceiver(listener: LocationListener): () => void {
  let wanted = true;
  const subscribing = subscribe(listener, () => wanted).catch(() => listener({ kind: 'no_fix' }));
  return () => {
    wanted = false;
    void subscribing.then((subscription) => subscription?.remove());
  };
}
