import '../global.css';

export { AppRoot as default } from '@/components/navigation/app-root';
export { CrashScreen as ErrorBoundary } from '@/components/navigation/dead-ends';
