export { AdminStack as default } from '@/components/admin/admin-stack';
