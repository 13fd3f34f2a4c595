import type { Removal } from '@/components/shared/form-sheet';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { confirm } from '@/store/confirm';

export function RemoveButton({ question, remove, className }: Removal & { className?: string }) {
  const { run, busy } = useAction(
    async () => (await confirm({ ...question, destructive: true })) && remove(),
  );
  return (
    <Button
      variant="outline"
      tone="red"
      className={className}
      label={question.confirmLabel}
      busy={busy}
      onPress={run}
    />
  );
}
