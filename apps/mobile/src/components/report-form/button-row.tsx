import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';

/** Buttons share a line, and stack when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function RowButton(props: ComponentProps<typeof Button>) {
  return <Button variant="outline" className="max-w-full grow" {...props} />;
}
