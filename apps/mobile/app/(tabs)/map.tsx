import { lazyView } from '@/components/ui/lazy-view';

export default lazyView(() => import('@/components/map/map-screen').then((loaded) => loaded.MapScreen));
