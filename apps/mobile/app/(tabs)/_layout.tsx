export { MainTabs as default } from '@/components/navigation/main-tabs';
