import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorText } from '@/hooks/use-error-text';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import type { Tone } from '@/theme/tokens';
import { Button } from './button';
import { Card } from './card';
import { IconBadge, type IconType } from './icon';
import { Text } from './text';

interface EmptyProps {
  icon: IconType;
  title: string;
  message?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyView({ icon, title, message, tone = 'green', children }: EmptyProps) {
  return (
    <Card texture="corner" hills className="items-center gap-3 p-6">
      <IconBadge round icon={icon} tone={tone} size={56} />
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-1 max-w-full gap-2">{children}</View> : null}
    </Card>
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useMessages(commonMessages);
  const errorText = useErrorText();
  return (
    <EmptyView icon={CloudAlert} tone="amber" title={t.loadFailed} message={errorText(error)}>
      <Button variant="outline" icon={RotateCw} label={t.retry} onPress={() => void onRetry()} />
    </EmptyView>
  );
}

export function LoadingView({ rows = 5 }: { rows?: number }) {
  const t = useMessages(commonMessages);
  return (
    <View role="progressbar" aria-label={t.loading} className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3 p-3">
          <View className="h-14 w-14 rounded-control bg-recess" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded bg-recess" />
            <View className="h-3 w-2/5 rounded bg-recess" />
          </View>
        </Card>
      ))}
    </View>
  );
}
