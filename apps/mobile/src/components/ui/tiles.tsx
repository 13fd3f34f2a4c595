import { useWindowDimensions, View } from 'react-native';
import { tint } from '@/theme/tint';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { ChosenTick } from './chosen-tick';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; tone: Tone; icon?: IconType }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A short scale. Tiles share the row, and wrap when their labels no longer fit. */
export function Tiles<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const palette = usePalette();
  const minWidth = 64 * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        const accent = palette[option.tone];
        return (
          <Touchable
            key={option.value}
            haptic
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-16 grow basis-[4rem] items-center justify-center gap-1 rounded-card border-2 py-2"
            style={{ minWidth, ...(chosen && tint(accent)), borderColor: chosen ? accent : palette.line }}
          >
            {option.icon && <Icon icon={option.icon} size={20} tone={chosen ? option.tone : 'quiet'} />}
            <Text variant="caption" tone={chosen ? option.tone : 'quiet'} className="text-center">
              {option.label}
            </Text>
            {chosen && <ChosenTick tone={option.tone} />}
          </Touchable>
        );
      })}
    </View>
  );
}
