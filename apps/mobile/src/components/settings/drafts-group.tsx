import type { Snapshot } from '@landslide/sync';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Row, RowGroup } from '@/components/ui/row-group';
import { useAction } from '@/hooks/use-action';
import { useMessages } from '@/hooks/use-messages';
import { useSnapshot } from '@/hooks/use-snapshot';
import { client } from '@/lib/client';
import { settingsMessages } from '@/messages/settings';
import { confirm } from '@/store/confirm';
import { showToast } from '@/store/toast';

/** A new report's interrupted form is cleared too, so it is counted. */
function countDrafts({ drafts, openForms, reports }: Snapshot): number {
  const unfiled = openForms.filter((form) => !reports.some(({ id }) => id === form.id));
  return new Set([...drafts, ...unfiled].map(({ id }) => id)).size;
}

export function DraftsGroup() {
  const t = useMessages(settingsMessages);
  const count = useSnapshot(countDrafts);

  const clear = useAction(async () => {
    const question = { title: t.clearQuestion(count), message: t.clearDetail, confirmLabel: t.clearAction };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await client.clearDrafts();
    showToast({ title: t.cleared, tone: 'green' });
  });

  return (
    <RowGroup title={t.onDevice} icon={Smartphone}>
      <Row label={t.clearDrafts} value={t.drafts(count)} onPress={count > 0 ? clear.run : undefined} />
    </RowGroup>
  );
}
