import type { StatusEvent } from '@landslide/domain';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { STATUS_ICONS } from '@/components/shared/report-marks';
import { IconBadge } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { detailMessages } from '@/messages/report-detail';
import { STATUS_TONES } from '@/theme/tones';
import { DetailCard, Quote } from './detail-card';

export function HistoryCard({ events }: { events: readonly StatusEvent[] }) {
  const t = useMessages(detailMessages);
  const { status } = useMessages(commonMessages);
  const formats = useFormats();

  return (
    <DetailCard title={t.history} icon={History}>
      <View role="list">
        {events.map((event, index) => {
          const last = index === events.length - 1;
          return (
            <View key={event.id} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <IconBadge round icon={STATUS_ICONS[event.to]} tone={STATUS_TONES[event.to]} size={30} />
                {!last && <View className="my-1 w-px grow bg-line" />}
              </View>
              <View className={`flex-1 gap-1.5 ${last ? 'pb-0' : 'pb-4'}`}>
                <View>
                  <Text variant="label">{status[event.to]}</Text>
                  <Text variant="small" tone="quiet">
                    {event.byName ?? t.formerUser} · {formats.dateTime(event.at)}
                  </Text>
                </View>
                {event.comment ? <Quote>{event.comment}</Quote> : null}
              </View>
            </View>
          );
        })}
      </View>
    </DetailCard>
  );
}
