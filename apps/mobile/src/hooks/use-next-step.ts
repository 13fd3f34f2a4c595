import { deliveryMessages } from '@/messages/delivery';
import { useFormats } from './use-formats';
import { useMessages } from './use-messages';
import { useOffline } from './use-offline';
import { useSession } from './use-session';

/** What unsent work is waiting for, as a sentence. */
export function useNextStep(nextTryAt: number | null): string {
  const t = useMessages(deliveryMessages);
  const formats = useFormats();
  const offline = useOffline();
  const session = useSession();

  if (session?.expired) return t.afterSignIn;
  if (offline) return t.whenOnline;
  return nextTryAt === null ? t.sending : t.nextTry(formats.timeWithSeconds(nextTryAt));
}
