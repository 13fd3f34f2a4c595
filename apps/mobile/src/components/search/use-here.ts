import { useQuery } from '@tanstack/react-query';
import { locateOnce } from '@/lib/location';

const FIX_FRESH_MS = 60_000;

/** The device's position, asked for only while the distance filter wants it. */
export function useHere(wanted: boolean) {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['here'],
    queryFn: locateOnce,
    enabled: wanted,
    staleTime: FIX_FRESH_MS,
    gcTime: 0,
  });

  return {
    position: data?.kind === 'fix' ? data.fix : null,
    locating: wanted && isFetching && data?.kind !== 'fix',
    problem: wanted && data && data.kind !== 'fix' ? data.kind : null,
    retry: () => void refetch(),
  };
}

export type Here = ReturnType<typeof useHere>;
