import { useLocalSearchParams } from 'expo-router';
import { EditReport } from '@/components/report-form/edit-report';

export default function EditReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditReport key={id} id={id} />;
}
