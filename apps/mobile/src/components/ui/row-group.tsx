import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { Card } from './card';
import { Eyebrow } from './eyebrow';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface GroupProps {
  title?: string;
  icon?: IconType;
  tone?: Tone;
  children: ReactNode;
}

export function RowGroup({ title, icon, tone, children }: GroupProps) {
  return (
    <View className="gap-2">
      {title ? <Eyebrow title={title} icon={icon} tone={tone} /> : null}
      <Card tone={tone}>
        {Children.toArray(children).flatMap((row, index) =>
          index === 0 ? row : [<View key={index} className="ml-4 h-px bg-line" />, row],
        )}
      </Card>
    </View>
  );
}

interface BodyProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconType;
  tone?: Tone;
  trailing?: ReactNode;
}

export function RowBody({ label, hint, value, icon, tone, trailing }: BodyProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
      {icon && <Icon icon={icon} size={20} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text tone={tone}>{label}</Text>
          {hint ? (
            <Text variant="small" tone="quiet">
              {hint}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="quiet" className="shrink">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function Row({ onPress, ...body }: BodyProps & { onPress?: () => void }) {
  if (!onPress) return <RowBody {...body} />;
  return (
    <Touchable onPress={onPress}>
      <RowBody trailing={<Icon icon={ChevronRight} />} {...body} />
    </Touchable>
  );
}
