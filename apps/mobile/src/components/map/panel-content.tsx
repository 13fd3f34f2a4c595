import type { Pin } from '@landslide/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { mapMessages } from '@/messages/map';
import { LayerToggles } from './layer-toggles';
import { PinRow } from './pin-row';
import type { InView } from './pins-to-show';
import { UrgencyLegend } from './urgency-legend';
import type { LayerChoice } from './use-layer-choice';

export interface PanelProps {
  visible: InView;
  deviceOnly: boolean;
  layerChoice: LayerChoice;
  onReportPress: (id: string) => void;
}

export function PanelHeading({ visible, action }: { visible: InView; action?: ReactNode }) {
  const t = useMessages(mapMessages);
  const formats = useFormats();
  const count = visible.pins.length + visible.grouped;
  return (
    <View className="pb-3 pl-4 pr-2">
      <View className="flex-row items-center">
        <Text role="heading" aria-level={1} variant="heading" className="flex-1 py-1">
          {t.inView(count, formats.number(count))}
        </Text>
        {action}
      </View>
      <UrgencyLegend />
    </View>
  );
}

function ListHead({ visible, deviceOnly, layerChoice }: PanelProps) {
  const t = useMessages(mapMessages);
  return (
    <View className="gap-3">
      {deviceOnly && <Callout tone="amber" icon={CloudOff} message={t.deviceOnly} />}
      <LayerToggles choice={layerChoice} />
      {visible.grouped > 0 && <Text tone="quiet">{t.zoomToList}</Text>}
      {visible.grouped + visible.pins.length === 0 && <Text tone="quiet">{t.noneInView}</Text>}
    </View>
  );
}

/** The list that the sheet and the side panel both show. It keeps few rows, as every pan replaces them. */
export const panelList = (props: PanelProps) => ({
  data: props.visible.pins,
  keyExtractor: ({ id }: Pin) => id,
  renderItem: ({ item }: { item: Pin }) => <PinRow pin={item} onPress={props.onReportPress} />,
  ListHeaderComponent: <ListHead {...props} />,
  contentContainerStyle: { gap: 12, padding: 16, paddingTop: 4 },
  initialNumToRender: 6,
  windowSize: 3,
});
