import { layerSchema } from '@landslide/domain';
import { useQuery } from '@tanstack/react-query';
import { client } from '@/lib/client';

export const MAP_LAYERS_KEY = ['map-layers'];

export const useMapLayers = () =>
  useQuery({
    queryKey: MAP_LAYERS_KEY,
    queryFn: () => client.call({ path: '/map-layers', reply: layerSchema.array() }),
    meta: { persist: true },
  });
