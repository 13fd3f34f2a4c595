import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

export interface OfferedLayer {
  name: string;
  hasWebMercator: boolean;
}

const layerSchema = z.object({
  Name: z.string().optional(),
  CRS: z.array(z.string()).default([]),
  SRS: z.array(z.string()).default([]),
  get Layer() {
    return z.array(layerSchema).optional();
  },
});

const serviceSchema = z.object({ Capability: z.object({ Layer: z.array(layerSchema) }) });
const documentSchema = z.union([
  z.object({ WMS_Capabilities: serviceSchema }).transform((version13) => version13.WMS_Capabilities),
  z.object({ WMT_MS_Capabilities: serviceSchema }).transform((version11) => version11.WMT_MS_Capabilities),
]);

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (tag) => ['Layer', 'CRS', 'SRS'].includes(tag),
});

/** A layer offers every projection that its parents do. */
function flatten(layers: z.output<typeof layerSchema>[], inheritsWebMercator: boolean): OfferedLayer[] {
  return layers.flatMap(({ Name: name, CRS, SRS, Layer: children = [] }) => {
    const hasWebMercator =
      inheritsWebMercator || [...CRS, ...SRS].some((codes) => /\bEPSG:3857\b/i.test(codes));
    return [...(name ? [{ name, hasWebMercator }] : []), ...flatten(children, hasWebMercator)];
  });
}

/** The named layers of a WMS 1.1 or 1.3 service. Null when the text is not such a description. */
export function offeredLayers(xml: string): OfferedLayer[] | null {
  try {
    return flatten(documentSchema.parse(parser.parse(xml)).Capability.Layer, false);
  } catch {
    return null;
  }
}
