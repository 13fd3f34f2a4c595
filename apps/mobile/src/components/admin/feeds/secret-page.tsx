import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Callout } from '@/components/ui/callout';
import { useMessages } from '@/hooks/use-messages';
import { adminMessages } from '@/messages/admin';
import { commonMessages } from '@/messages/common';
import { AdminPage } from '../parts/admin-page';
import type { PageName } from '../parts/page-icons';
import { Copyable } from './copyable';

interface Props {
  page: PageName;
  title: string;
  secret: string;
  onDone: () => void;
}

/** Takes the place of the list, since a stray tap would close a sheet and the secret never shows again. */
export function SecretPage({ page, title, secret, onDone }: Props) {
  const t = useMessages(adminMessages);
  const common = useMessages(commonMessages);
  return (
    <AdminPage page={page} action={{ label: common.done, icon: Check, onPress: onDone }}>
      <Callout tone="gold" icon={KeyRound} title={title} message={t.shownOnce}>
        <Copyable label={title} text={secret} />
      </Callout>
    </AdminPage>
  );
}
