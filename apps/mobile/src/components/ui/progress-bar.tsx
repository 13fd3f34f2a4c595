import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { lazyView } from './lazy-view';

const ThemedProgress = lazyView(() => import('./gluestack').then((kit) => kit.ThemedProgress), null);

interface Props {
  label: string;
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'green' }: Props) {
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-line">
      <ThemedProgress label={label} percent={Math.round(100 * Math.min(1, fraction))} tone={tone} />
    </View>
  );
}
