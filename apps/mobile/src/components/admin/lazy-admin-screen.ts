import { lazyView } from '@/components/ui/lazy-view';

export const LazyAdminScreen = lazyView(() => import('./admin-screen').then((loaded) => loaded.AdminScreen));
