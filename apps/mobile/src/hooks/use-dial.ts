import { dial } from '@/lib/links';
import { emergencyMessages } from '@/messages/emergency';
import { showToast } from '@/store/toast';
import { useMessages } from './use-messages';

/** Opens the dialer, and spells the number out on a device that has none. */
export function useDial() {
  const t = useMessages(emergencyMessages);
  return (phone: string) =>
    void dial(phone).then((opened) => {
      if (!opened) showToast({ title: t.noDialer, message: t.dialByHand(phone), tone: 'red' });
    });
}
