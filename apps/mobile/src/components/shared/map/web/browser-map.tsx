import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { Map as WebMap } from 'maplibre-gl';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { useMessages } from '@/hooks/use-messages';
import { settings } from '@/lib/settings';
import { mapMessages } from '@/messages/map';
import { FONTS } from '@/theme/tokens';
import { type Palette, usePalette } from '@/theme/use-palette';
import { mapboxStyleOf, outlinePart, tilesPart } from '../base-parts';
import { FLIGHT_MS, UNCOVERED } from '../camera';
import { MapCredit, OUTLINE_CREDIT } from '../map-credit';
import { MapNotice } from '../map-notice';
import type { SiteMapProps } from '../map-props';
import { moveWebMap } from './open-web-map';
import type { ScenePart } from '../scene-part';
import { showScene } from './show-scene';
import { useFocus } from '../use-focus';
import { useScene } from '../use-scene';
import { useWebMap } from './use-web-map';
import { WebPin } from './web-pin';
import './web-map.css';

/** The outline always lies beneath, so it shows wherever a Mapbox tile has not arrived. */
function baseParts(palette: Palette): ScenePart[] {
  if (!settings.mapboxToken) return [outlinePart(palette)];
  const tiles = `https://api.mapbox.com/styles/v1/mapbox/${mapboxStyleOf(palette)}/tiles/512/{z}/{x}/{y}{ratio}`;
  return [outlinePart(palette), tilesPart('mapbox', `${tiles}?access_token=${settings.mapboxToken}`, 512, 1)];
}

export function BrowserMap(props: SiteMapProps) {
  const { pin, pinUrgency, onPinMove, covered = UNCOVERED } = props;
  const t = useMessages(mapMessages);
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const { overlays, marks, viewChanged } = useScene(props, FONTS.mono);
  const state = useWebMap(container, props, viewChanged);
  const map = typeof state === 'string' ? null : state;

  const shown = useRef(new WeakMap<WebMap, ScenePart[]>());
  useEffect(() => {
    if (!map) return;
    const scene = [...baseParts(palette), ...overlays, ...marks];
    showScene(map, shown.current.get(map) ?? [], scene);
    shown.current.set(map, scene);
  }, [map, palette, overlays, marks]);

  useFocus(props.focus, map && ((focus) => moveWebMap(map, focus, FLIGHT_MS, covered)));

  if (state === 'failed') return <MapNotice />;

  const mapboxCredits = [
    { name: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { name: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright/' },
    { name: t.improve, url: 'https://apps.mapbox.com/feedback/' },
  ];
  const style = { color: palette.ink, fontFamily: FONTS.mono, '--covered-bottom': `${covered.bottom}px` };

  return (
    <>
      <div ref={container} style={{ ...style, position: 'absolute', inset: 0 }} />
      {map && pin && <WebPin map={map} pin={pin} pinUrgency={pinUrgency} onPinMove={onPinMove} />}
      {!props.still && (
        <View className="absolute right-2 gap-2" style={{ top: covered.top + 8 }}>
          <IconButton icon={Plus} label={t.zoomIn} variant="raised" onPress={() => map?.zoomIn()} />
          <IconButton icon={Minus} label={t.zoomOut} variant="raised" onPress={() => map?.zoomOut()} />
        </View>
      )}
      <MapCredit credits={settings.mapboxToken ? mapboxCredits : [OUTLINE_CREDIT]} bottom={covered.bottom} />
    </>
  );
}
