import { describe, expect, it } from 'vitest';
import { layerSourceOf } from './layer-source';

const queryOf = (address) => Object.fromEntries(new URL(address).searchParams);

describe('a pasted layer address', () => {
  it.each([
    ['https://t.example/{z}/{x}/{y}.png', 'https://t.example/{z}/{x}/{y}.png'],
    ['https://t.example/{Z}/{X}/{Y}.png?key=K', 'https://t.example/{z}/{x}/{y}.png?key=K'],
    ['https://t.example/%7Bz%7D/%7Bx%7D/%7By%7D.png', 'https://t.example/{z}/{x}/{y}.png'],
    ['https://{s}.t.example/{z}/{x}/{y}{r}.png', 'https://a.t.example/{z}/{x}/{y}.png'],
  ])('reads %s as tiles', (address, tiles) => {
    expect(layerSourceOf(address)).toEqual({ kind: 'xyz', tiles });
  });

  it.each([
    'https://gis.example/wms?layers=geo:slope',
    'https://gis.example/wms?SERVICE=WMS&REQUEST=GetCapabilities&Layers=geo%3Aslope',
    'https://gis.example/wms?service=wms&amp;layers=geo:slope',
    'https://gis.example/wms?service=WMS&version=1.3.0&request=GetMap&layers=geo:slope&bbox=1,2,3,4&width=768&height=330&crs=EPSG:4326&format=application/openlayers#top',
  ])('turns %s into one Web Mercator request', (address) => {
    expect(queryOf(layerSourceOf(address).tiles)).toEqual({
      SERVICE: 'WMS',
      VERSION: '1.3.0',
      REQUEST: 'GetMap',
      LAYERS: 'geo:slope',
      STYLES: '',
      CRS: 'EPSG:3857',
      FORMAT: 'image/png',
      TRANSPARENT: 'TRUE',
      WIDTH: '256',
      HEIGHT: '256',
      BBOX: '{bbox-epsg-3857}',
    });
  });

  it("keeps a server's own parameters, its styles and an older version", () => {
    const { tiles } = layerSourceOf(
      'https://gis.example/mapserv?map=/a.map&VERSION=1.1.0&LAYERS=a,b&STYLES=red,',
    );
    expect(queryOf(tiles)).toMatchObject({ map: '/a.map', SRS: 'EPSG:3857', LAYERS: 'a,b', STYLES: 'red,' });
  });

  it.each([
    ['https://gis.example/geoserver/wms', 'wms_service'],
    ['https://gis.example/x?REQUEST=GetCapabilities', 'wms_service'],
    ['https://gis.example/zones.GeoJSON', 'geojson'],
    ['https://gis.example/ows?service=WFS&request=GetFeature&outputFormat=application/json', 'geojson'],
    ['https://gis.example/collections/zones/items', 'geojson'],
    ['https://t.example/{z}/{x}.png', 'unusable'],
    ['https://gis.example/x?service=WMTS&request=GetCapabilities', 'unusable'],
  ])('takes %s for %s', (address, kind) => {
    expect(layerSourceOf(address).kind).toBe(kind);
  });
});
