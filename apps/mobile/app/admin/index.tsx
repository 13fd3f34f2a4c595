export { LazyAdminScreen as default } from '@/components/admin/lazy-admin-screen';
