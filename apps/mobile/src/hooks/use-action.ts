import { useRef, useState } from 'react';
import { haptics } from '@/lib/haptics';
import { commonMessages } from '@/messages/common';
import { showToast } from '@/store/toast';
import { useErrorText } from './use-error-text';
import { useMessages } from './use-messages';

/** Runs what a button asks for, one run at a time, and shows a failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const t = useMessages(commonMessages);
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void action(...args)
      .catch((error: unknown) => {
        haptics.warning();
        showToast({ title: t.saveFailed, message: errorText(error), tone: 'red' });
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
