import { lazyView } from '@/components/ui/lazy-view';

export default lazyView(() =>
  import('@/components/settings/settings-screen').then((loaded) => loaded.PersonalSettings),
);
