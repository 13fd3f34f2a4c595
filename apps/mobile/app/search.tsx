import { lazyView } from '@/components/ui/lazy-view';

export default lazyView(() =>
  import('@/components/search/search-screen').then((loaded) => loaded.SearchScreen),
);
