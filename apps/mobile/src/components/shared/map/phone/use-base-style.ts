import { useEffect, useReducer } from 'react';

const STYLE_WAIT_MS = 4000;

type Base = 'loading' | 'mapbox' | 'outline';

/**
 * Mapbox's style must be fetched once, and until it has loaded nothing is drawn, not even pins. If it is
 * slow or fails, as on a new install with no signal, the map falls back to the outline that ships with the app.
 */
export function useBaseStyle() {
  const [state, settle] = useReducer((now: Base, on: Base) => (now === 'loading' ? on : now), 'loading');

  useEffect(() => {
    const timer = setTimeout(() => settle('outline'), STYLE_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    isOutline: state === 'outline',
    onDidFinishLoadingStyle: () => settle('mapbox'),
    onMapLoadingError: () => settle('outline'),
  };
}
