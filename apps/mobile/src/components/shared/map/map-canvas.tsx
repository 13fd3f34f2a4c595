import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { use } from 'react';
import { settings } from '@/lib/settings';
import { MapNotice } from './map-notice';
import type { SiteMapProps } from './map-props';
import { PhoneMap } from './phone-map';

/** Without a token, making any map view crashes Android, and turning telemetry off makes one. */
async function startMapbox(): Promise<boolean> {
  if (!settings.mapboxToken) return false;
  await setAccessToken(settings.mapboxToken);
  setTelemetryEnabled(false);
  return true;
}

const started = startMapbox();

export function MapCanvas(props: SiteMapProps) {
  return use(started) ? <PhoneMap {...props} /> : <MapNotice />;
}
