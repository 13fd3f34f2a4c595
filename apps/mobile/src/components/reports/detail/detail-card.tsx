import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Eyebrow } from '@/components/ui/eyebrow';
import type { IconType } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/theme/tokens';

interface CardProps {
  title: string;
  icon: IconType;
  tone?: Tone;
  children: ReactNode;
}

export function DetailCard({ title, icon, tone, children }: CardProps) {
  return (
    <Card role="region" aria-label={title} tone={tone} className="gap-3 p-4">
      <Eyebrow title={title} icon={icon} tone={tone} />
      {children}
    </Card>
  );
}

/** One named value. It is left out when there is no value. */
export function Entry({ name, value, figure }: { name: string; value?: string | null; figure?: boolean }) {
  if (!value) return null;
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="small" tone="quiet" className="shrink">
        {name}
      </Text>
      <View className="h-px grow bg-line/60" />
      <Text selectable variant={figure ? 'figure' : 'body'} className="shrink">
        {value}
      </Text>
    </View>
  );
}

/** Someone's own words, set off from the app's. */
export function Quote({ children }: { children: string }) {
  return (
    <View className="rounded-control bg-recess px-3 py-2">
      <Text selectable>{children}</Text>
    </View>
  );
}
