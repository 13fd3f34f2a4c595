import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMessages } from '@/hooks/use-messages';
import { useOffline } from '@/hooks/use-offline';
import { commonMessages } from '@/messages/common';
import { Callout } from './callout';

export function OfflineBanner() {
  const t = useMessages(commonMessages);
  return (
    useOffline() && <Callout tone="neutral" icon={CloudOff} title={t.offline} message={t.offlineDetail} />
  );
}
