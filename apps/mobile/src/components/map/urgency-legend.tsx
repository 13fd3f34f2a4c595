import { URGENCIES } from '@landslide/domain';
import { View } from 'react-native';
import { PIN_EDGE_PT, PIN_RADIUS_PT } from '@/components/shared/map/pin-sizes';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { mapMessages } from '@/messages/map';
import { PIN_COLORS } from '@/theme/pin-colors';
import { usePalette } from '@/theme/use-palette';

export function UrgencyLegend() {
  const t = useMessages(mapMessages);
  const common = useMessages(commonMessages);
  const palette = usePalette();

  return (
    <View role="list" aria-label={t.legend} className="flex-row flex-wrap items-center gap-x-3">
      {URGENCIES.map((urgency) => {
        const side = 2 * (PIN_RADIUS_PT[urgency] + PIN_EDGE_PT);
        return (
          <View key={urgency} role="listitem" className="flex-row items-center gap-1">
            <View
              className="rounded-full"
              style={{
                width: side,
                height: side,
                borderWidth: PIN_EDGE_PT,
                borderColor: palette.ink,
                backgroundColor: PIN_COLORS[urgency].fill,
              }}
            />
            <Text variant="small">{common.urgency[urgency]}</Text>
          </View>
        );
      })}
    </View>
  );
}
