import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormats } from '@/hooks/use-formats';
import type { DateTimeFieldProps } from './date-time-field-props';

function ask(mode: 'date' | 'time', value: Date, onAnswer: (date: Date) => void) {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: getCalendars()[0].uses24hourClock ?? true,
    onValueChange: (_event, date) => onAnswer(date),
  });
}

/** Android has no dialog for both, so the day is asked first and the time after it. */
export function DateTimeField({ label, value, onChange, invalid, mode = 'datetime' }: DateTimeFieldProps) {
  const formats = useFormats();
  const shown = formats[mode === 'date' ? 'date' : 'dateTime'](value.toISOString());
  const edit = () =>
    ask('date', value, (day) => {
      onChange(day);
      if (mode === 'datetime') ask('time', day, onChange);
    });

  return (
    <Touchable
      role="button"
      label={`${label}: ${shown}`}
      onPress={edit}
      className={`min-h-touch flex-row items-center gap-2 rounded-control border bg-card px-3 ${invalid ? 'border-red' : 'border-edge'}`}
    >
      <Text className="flex-1">{shown}</Text>
      <Icon icon={CalendarClock} tone="neutral" />
    </Touchable>
  );
}
