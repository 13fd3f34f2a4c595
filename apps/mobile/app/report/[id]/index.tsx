import { useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '@/components/reports/report-screen';

export default function ReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen id={id.toLowerCase()} />;
}
