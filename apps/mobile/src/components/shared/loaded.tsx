import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ErrorView, LoadingView } from '@/components/ui/states';
import { useMessages } from '@/hooks/use-messages';
import { useOffline } from '@/hooks/use-offline';
import { commonMessages } from '@/messages/common';
import { editingMessages } from '@/messages/editing';

interface Props<Data> {
  from: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows server data once it is here, and keeps it through a failed refresh. */
export function Loaded<Data>({ from: { data, error, refetch }, children }: Props<Data>) {
  const { retry } = useMessages(commonMessages);
  const { outOfDate } = useMessages(editingMessages);
  const offline = useOffline();
  if (data === undefined)
    return error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView rows={3} />;

  return (
    <>
      {error !== null && !offline && (
        <Callout tone="amber" message={outOfDate}>
          <Button variant="outline" tone="amber" label={retry} onPress={() => void refetch()} />
        </Callout>
      )}
      {children(data)}
    </>
  );
}
