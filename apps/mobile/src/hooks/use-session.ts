import { useSnapshot } from './use-snapshot';

export const useSession = () => useSnapshot(({ session }) => session);

export const useUser = () => useSnapshot(({ session }) => session?.user ?? null);
