import { useLocalSearchParams } from 'expo-router';
import { LazyAdminScreen } from '@/components/admin/lazy-admin-screen';

export default function AdminPageRoute() {
  const { page } = useLocalSearchParams<{ page: string }>();
  return <LazyAdminScreen page={page} />;
}
