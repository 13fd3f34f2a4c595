import { View } from 'react-native';
import { tint } from '@/theme/tint';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { Icon, type IconType } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconType;
}

function Mark({ label, tone = 'neutral', icon, round }: Props & { round?: boolean }) {
  const palette = usePalette();
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start ${round ? 'rounded-full border px-2.5 py-[3px]' : 'rounded-md px-2 py-1'}`}
      style={tint(palette[tone])}
    >
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <Text variant={round ? 'eyebrow' : 'caption'} tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export const Pill = (props: Props) => <Mark round {...props} />;

export const Fact = (props: Props) => <Mark {...props} />;
