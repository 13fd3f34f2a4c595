import type { ReactNode } from 'react';
import { ErrorView, LoadingView } from '@/components/ui/states';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  from: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows server data once it is here. A failed refresh is told above what was loaded before. */
export function Loaded<Data>({ from: { data, error, refetch }, children }: Props<Data>) {
  return (
    <>
      {error ? <ErrorView error={error} onRetry={refetch} /> : data === undefined && <LoadingView rows={3} />}
      {data !== undefined && children(data)}
    </>
  );
}
