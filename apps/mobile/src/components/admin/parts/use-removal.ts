import type { Removal } from '@/components/shared/form-sheet';
import { useAction } from '@/hooks/use-action';
import { confirm } from '@/store/confirm';

export const useRemoval = ({ question, remove }: Removal) =>
  useAction(async () => (await confirm({ ...question, destructive: true })) && remove());
