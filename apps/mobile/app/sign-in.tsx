import { useLocalSearchParams } from 'expo-router';
import { SignInScreen } from '@/components/auth/sign-in-screen';

export default function SignInRoute() {
  const { report } = useLocalSearchParams<{ report?: string }>();
  return <SignInScreen reportId={report} />;
}
