export { MissingPage as default } from '@/components/navigation/dead-ends';
