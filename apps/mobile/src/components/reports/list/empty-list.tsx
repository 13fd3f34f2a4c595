import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { Button } from '@/components/ui/button';
import { EmptyView, LoadingView } from '@/components/ui/states';
import { useMessages } from '@/hooks/use-messages';
import { useSnapshot } from '@/hooks/use-snapshot';
import { reportsMessages } from '@/messages/reports';
import type { ListName } from './list-items';

export function EmptyList({ list, filtered }: { list: ListName; filtered: boolean }) {
  const t = useMessages(reportsMessages);
  const firstDownload = useSnapshot(
    ({ syncing, lastSyncedAt, link }) => syncing && !lastSyncedAt && link !== 'offline',
  );

  if (firstDownload) return <LoadingView />;
  if (filtered) {
    return (
      <EmptyView icon={ListFilter} title={t.noneMatching}>
        <Button variant="outline" label={t.showAll} onPress={() => router.setParams({ status: '' })} />
      </EmptyView>
    );
  }
  if (list === 'incoming')
    return <EmptyView icon={Inbox} title={t.noneIncoming} message={t.noneIncomingDetail} />;
  return (
    <EmptyView icon={ClipboardList} title={t.noneFiled} message={t.noneFiledDetail}>
      <Button icon={Camera} label={t.newReport} onPress={() => router.navigate('/report/new')} />
    </EmptyView>
  );
}
