import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { useLanguage } from '@/store/language';
import { usePalette } from '@/theme/use-palette';
import type { DateTimeFieldProps } from './date-time-field-props';

export function DateTimeField({ label, value, onChange, invalid, mode = 'datetime' }: DateTimeFieldProps) {
  const palette = usePalette();
  const language = useLanguage();
  return (
    <View
      className={`min-h-touch flex-row items-center rounded-control border ${invalid ? 'border-red' : 'border-edge'}`}
    >
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        locale={language}
        accentColor={palette.green}
        themeVariant={palette.scheme}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}
