import type { UseQueryResult } from '@tanstack/react-query';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useErrorText } from '@/hooks/use-error-text';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';

/** What a card shows until its answer from the server is in. */
export function PendingQuery({ query }: { query: UseQueryResult }) {
  const t = useMessages(commonMessages);
  const errorText = useErrorText();
  return (
    <>
      <Text variant="small" tone="quiet">
        {query.isError ? errorText(query.error) : `${t.loading}…`}
      </Text>
      {query.isError && <Button variant="outline" label={t.retry} onPress={() => void query.refetch()} />}
    </>
  );
}
