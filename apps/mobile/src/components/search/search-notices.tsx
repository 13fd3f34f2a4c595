import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import { View } from 'react-native';
import { ExpiredSignIn } from '@/components/shared/expired-sign-in';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { useMessages } from '@/hooks/use-messages';
import { openSystemSettings } from '@/lib/system-settings';
import { commonMessages } from '@/messages/common';
import { searchMessages } from '@/messages/search';
import type { Here } from './use-here';

function LocationNotice({ locating, problem, retry }: Here) {
  const t = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  if (locating) return <Callout tone="blue" icon={Radar} message={t.locating} />;
  if (!problem) return null;

  return (
    <Callout tone="amber" icon={LocateOff} title={t.noLocation} message={t.location[problem]}>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outline" tone="amber" className="grow" label={common.retry} onPress={retry} />
        {problem === 'denied' && openSystemSettings && (
          <Button tone="amber" className="grow" label={t.openSettings} onPress={openSystemSettings} />
        )}
      </View>
    </Callout>
  );
}

/** Whatever makes the results differ from what the filters ask for. */
export function SearchNotices({ here, inReach }: { here: Here; inReach: boolean }) {
  const t = useMessages(searchMessages);
  return (
    <>
      {!inReach && (
        <Callout tone="neutral" icon={CloudOff} title={t.deviceOnly} message={t.deviceOnlyDetail} />
      )}
      <ExpiredSignIn />
      <LocationNotice {...here} />
    </>
  );
}
