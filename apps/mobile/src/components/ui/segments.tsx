import { View } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-card bg-recess">
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            haptic
            role="radio"
            aria-checked={active}
            onPress={() => onChange(option.value)}
            className="min-h-touch max-w-full grow basis-[5rem] p-1"
          >
            <View
              className={`grow justify-center rounded-control border px-2 py-1 ${active ? 'border-green/30 bg-card' : 'border-transparent bg-transparent'}`}
            >
              <Text variant="label" tone={active ? 'green' : 'quiet'} className="text-center">
                {option.count === undefined ? option.label : `${option.label} (${option.count})`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
