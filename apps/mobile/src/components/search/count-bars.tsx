import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Eyebrow } from '@/components/ui/eyebrow';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { searchMessages } from '@/messages/search';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const BARS_AT_FIRST = 8;
const BARS_ADDED = 50;

export interface Bar {
  key: string;
  label: string;
  count: number;
  tone: Tone;
}

function BarRow({ label, count, tone, total }: Omit<Bar, 'key'> & { total: number }) {
  const palette = usePalette();
  const formats = useFormats();
  const figure = formats.number(count);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${figure}`}
      className="flex-row items-center gap-2"
    >
      <Text variant="small" className="w-[46%]">
        {label}
      </Text>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-recess">
        <View
          className="h-2 min-w-1 rounded-full"
          style={{ width: `${(100 * count) / total}%`, backgroundColor: palette[tone] }}
        />
      </View>
      {/* Padded to the total's length, so that the bars of a card are drawn to one scale. */}
      <Text variant="figure">{figure.padStart(formats.number(total).length, '\u00a0')}</Text>
    </View>
  );
}

/** Each bar is its share of the total. Those with no reports are left out. */
export function CountBars({ title, bars, total }: { title: string; bars: readonly Bar[]; total: number }) {
  const t = useMessages(searchMessages);
  const [shown, setShown] = useState(BARS_AT_FIRST);
  const counted = bars.filter(({ count }) => count > 0);
  if (counted.length === 0) return null;

  return (
    <View className="gap-2">
      <Eyebrow title={title} />
      <View role="list" aria-label={title} className="gap-1.5">
        {counted.slice(0, shown).map(({ key, ...bar }) => (
          <BarRow key={key} {...bar} total={total} />
        ))}
      </View>
      {counted.length > shown && (
        <Button
          variant="plain"
          label={t.showMore(Math.min(BARS_ADDED, counted.length - shown))}
          onPress={() => setShown(shown + BARS_ADDED)}
        />
      )}
    </View>
  );
}
