import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { Icon } from './icon';

/** It sits on the corner, so that choosing never moves the other choices under a finger. */
export function ChosenTick({ tone }: { tone: Tone }) {
  return (
    <View
      className="absolute -right-1 -top-1 rounded-full p-[3px]"
      style={{ backgroundColor: usePalette()[tone] }}
    >
      <Icon icon={Check} size={12} tone="onSolid" />
    </View>
  );
}
