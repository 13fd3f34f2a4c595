import Settings from 'lucide-react-native/icons/settings';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { useMessages } from '@/hooks/use-messages';
import { openSystemSettings } from '@/lib/system-settings';
import { reportFormMessages } from '@/messages/report-form';

/** Says what still works without a permission, and leads to where it is granted. */
export function PermissionHint({ title, message }: { title?: string; message: string }) {
  const t = useMessages(reportFormMessages);
  if (!openSystemSettings)
    return <Callout tone="amber" title={title} message={`${message} ${t.allowInBrowser}`} />;

  return (
    <Callout tone="amber" title={title} message={message}>
      <Button
        variant="outline"
        tone="amber"
        icon={Settings}
        label={t.openSettings}
        onPress={openSystemSettings}
      />
    </Callout>
  );
}
