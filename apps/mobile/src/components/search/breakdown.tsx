import { FILED_STATUSES, PHENOMENA, PHENOMENON_TYPES, URGENCIES, type Summary } from '@landslide/domain';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { searchMessages } from '@/messages/search';
import { useLanguage } from '@/store/language';
import { STATUS_TONES, URGENCY_TONES } from '@/theme/tones';
import { CountBars, type Bar } from './count-bars';

const largestFirst = (bars: Bar[]) => bars.sort((one, other) => other.count - one.count);

export function Breakdown({ summary }: { summary: Summary }) {
  const t = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const { total, byType, byUrgency, byStatus, byArea } = summary;

  const types = PHENOMENON_TYPES.map((key): Bar => ({
    key,
    label: PHENOMENA[key].label[language],
    count: byType[key] ?? 0,
    tone: 'neutral',
  }));
  const urgencies = [...URGENCIES].reverse().map((key): Bar => ({
    key,
    label: common.urgency[key],
    count: byUrgency[key] ?? 0,
    tone: URGENCY_TONES[key],
  }));
  const statuses = FILED_STATUSES.map((key): Bar => ({
    key,
    label: common.status[key],
    count: byStatus[key] ?? 0,
    tone: STATUS_TONES[key],
  }));
  const areasAt = (wanted: number) =>
    Object.entries(summary.areas)
      .filter(([, { level }]) => level === wanted)
      .map(([key, { name }]): Bar => ({ key, label: name, count: byArea[key] ?? 0, tone: 'neutral' }));

  return (
    <>
      <CountBars title={t.byType} bars={largestFirst(types)} total={total} />
      <CountBars title={t.byUrgency} bars={urgencies} total={total} />
      <CountBars title={t.byStatus} bars={statuses} total={total} />
      <CountBars title={t.byArea} bars={largestFirst(areasAt(1))} total={total} />
      <CountBars title={t.byCommune} bars={largestFirst(areasAt(2))} total={total} />
    </>
  );
}
