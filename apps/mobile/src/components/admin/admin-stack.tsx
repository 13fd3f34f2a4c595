import { Stack } from 'expo-router';
import { FocusedOnly } from '@/components/navigation/focused-only';

export function AdminStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedOnly>{children}</FocusedOnly>}
    />
  );
}
