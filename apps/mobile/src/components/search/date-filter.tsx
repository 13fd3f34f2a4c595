import { instantSchema } from '@landslide/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '@/components/shared/date-time-field';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FilterTrigger } from '@/components/ui/filter-pill';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { searchMessages } from '@/messages/search';
import { instantsOf, type DayRange } from './choices';

const SHORTCUT_DAYS = [1, 7, 30];

const lastDays = (days: number): DayRange => ({ first: subDays(new Date(), days - 1), last: new Date() });

function problemWith(range: DayRange) {
  const { from, to } = instantsOf(range);
  if (!instantSchema.array().safeParse([from, to]).success) return 'dateUnreadable';
  return from > to ? 'datesReversed' : null;
}

interface Props {
  value: DayRange | null;
  onChange: (days: DayRange | null) => void;
}

function DateSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useMessages(searchMessages);
  const [range, setRange] = useState(() => value ?? lastDays(7));
  const [tried, setTried] = useState(false);
  const problem = problemWith(range);

  function choose(days: DayRange | null) {
    onChange(days);
    onClose();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="recessed" label={t.anyDate} onPress={() => choose(null)} />
      <Button className="grow" label={t.apply} onPress={() => (problem ? setTried(true) : choose(range))} />
    </View>
  );

  return (
    <Sheet open title={t.dates} onClose={onClose} footer={footer}>
      <View className="flex-row flex-wrap gap-2">
        {SHORTCUT_DAYS.map((days) => (
          <Button
            key={days}
            variant="outline"
            className="grow"
            label={t.lastDays(days)}
            onPress={() => choose(lastDays(days))}
          />
        ))}
      </View>
      {(['first', 'last'] as const).map((end) => {
        const label = end === 'first' ? t.from : t.to;
        return (
          <View key={end} className="gap-1.5">
            <Text variant="label">{label}</Text>
            <DateTimeField
              mode="date"
              label={label}
              value={range[end]}
              invalid={tried && problem !== null}
              onChange={(day) => setRange({ ...range, [end]: day })}
            />
          </View>
        );
      })}
      <FieldError error={tried && problem ? t[problem] : null} />
      <Text variant="small" tone="quiet">
        {t.datesHint}
      </Text>
    </Sheet>
  );
}

export function DateFilter({ value, onChange }: Props) {
  const t = useMessages(searchMessages);
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const ends = value && (isSameDay(value.first, value.last) ? [value.first] : [value.first, value.last]);
  const chosen = ends?.map((day) => formats.date(day.getTime())).join(' – ');

  return (
    <>
      <FilterTrigger label={t.dates} icon={CalendarRange} chosen={chosen} onPress={() => setOpen(true)} />
      {open && <DateSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
