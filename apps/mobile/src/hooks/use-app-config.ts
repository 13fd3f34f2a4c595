import { appConfigSchema } from '@landslide/domain';
import { useQuery } from '@tanstack/react-query';
import { client } from '@/lib/client';

export const APP_CONFIG_KEY = ['config'];

export const useAppConfig = () =>
  useQuery({
    queryKey: APP_CONFIG_KEY,
    queryFn: () => client.call({ path: '/config', reply: appConfigSchema }),
    meta: { persist: true },
  });
