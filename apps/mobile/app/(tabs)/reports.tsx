import { useLocalSearchParams } from 'expo-router';
import { ReportsScreen } from '@/components/reports/reports-screen';

export default function ReportsRoute() {
  const { list, status } = useLocalSearchParams<{ list?: string; status?: string }>();
  return <ReportsScreen list={list} status={status} />;
}
