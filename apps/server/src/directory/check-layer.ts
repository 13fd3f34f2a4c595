import { layerSourceOf } from '@landslide/domain';
import type { Context } from '../context';
import { invalidFields } from '../http/refusal';
import { isLoopback } from '../loopback';
import { guardedRequest } from '../outbound/guarded-request';
import { offeredLayers, type OfferedLayer } from './wms-capabilities';

const TIMEOUT_MS = 8000;
const CAPABILITIES_MAX_BYTES = 10 * 1024 * 1024;
const NAMES_SHOWN_MAX = 10;

const refusal = (problem: string) => invalidFields({ serviceUrl: problem });

/** Null when the service gave this server no usable answer. Phones may still reach it. */
async function fetchCapabilities({ config, publicUrl }: Context, url: URL): Promise<string | null> {
  const isAllLocal = isLoopback(url.hostname) && isLoopback(new URL(publicUrl()).hostname);
  try {
    const reply = await guardedRequest(url, {
      allowPrivate: config.webhookAllowPrivate || isAllLocal,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const chunks: Buffer[] = [];
    let bytes = 0;
    for await (const chunk of reply as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > CAPABILITIES_MAX_BYTES) return null;
      chunks.push(chunk);
    }
    return reply.statusCode === 200 ? Buffer.concat(chunks).toString() : null;
  } catch {
    return null;
  }
}

function choices(offered: OfferedLayer[] | null): string {
  const names = offered?.slice(0, NAMES_SHOWN_MAX).map(({ name }) => name) ?? [];
  return names.length > 0 ? ` Its layers include: ${names.join(', ')}.` : '';
}

/** GeoServer takes a layer's name with or without its workspace. */
const isNamed = (wanted: string) => (layer: OfferedLayer) =>
  layer.name === wanted || layer.name.endsWith(`:${wanted}`) || wanted.endsWith(`:${layer.name}`);

/** Refuses an address that a map cannot draw, and says why. */
export async function checkLayer(context: Context, serviceUrl: string): Promise<{ isUnchecked: boolean }> {
  const source = layerSourceOf(serviceUrl);
  if (source.kind === 'unusable') throw refusal(source.problem);
  if (source.kind === 'xyz' || source.kind === 'geojson') return { isUnchecked: false };
  if (!URL.canParse(source.capabilitiesUrl)) throw refusal('address_not_https');

  const capabilities = await fetchCapabilities(context, new URL(source.capabilitiesUrl));
  const offered = capabilities === null ? null : offeredLayers(capabilities);
  if (capabilities !== null && !offered) throw refusal('This address does not answer as a WMS service.');
  if (offered && !offered.some(({ hasWebMercator }) => hasWebMercator)) {
    throw refusal('This service does not offer Web Mercator (EPSG:3857), which the map needs.');
  }
  if (source.kind === 'wms_service') {
    throw refusal(`No layer is named. Add LAYERS= and a layer's name to the address.${choices(offered)}`);
  }
  if (!offered) return { isUnchecked: true };

  for (const name of source.layerNames) {
    const layer = offered.find(isNamed(name));
    if (!layer) throw refusal(`This service has no layer named ${name}.${choices(offered)}`);
    if (!layer.hasWebMercator) {
      throw refusal(`The layer ${name} is not offered in Web Mercator (EPSG:3857), which the map needs.`);
    }
  }
  return { isUnchecked: false };
}
