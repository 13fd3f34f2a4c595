import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { Icon, type IconType } from './icon';
import { Text } from './text';

/** The small capital heading over a card or inside one. */
export function Eyebrow({ title, icon, tone }: { title: string; icon?: IconType; tone?: Tone }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text role="heading" variant="eyebrow" tone={tone ?? 'quiet'} className="shrink">
        {title}
      </Text>
    </View>
  );
}
