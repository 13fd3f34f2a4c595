import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { Button } from './button';
import { Icon, type IconType } from './icon';
import { RowBody } from './row-group';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface TriggerProps {
  label: string;
  /** What is chosen, or nothing while the filter lets everything through. */
  chosen?: string;
  icon?: IconType;
  onPress: () => void;
}

/** The pill alone, for a filter that opens a sheet of its own. */
export function FilterTrigger({ label, chosen, icon, onPress }: TriggerProps) {
  const tone = chosen ? 'green' : 'ink';
  return (
    <Touchable
      label={chosen ? `${label}: ${chosen}` : label}
      onPress={onPress}
      className="min-h-touch max-w-full justify-center self-start"
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-full border px-3 py-1 ${chosen ? 'border-green bg-green/10' : 'border-line bg-card'}`}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {chosen ?? label}
        </Text>
        <Icon icon={ChevronDown} size={16} tone={tone} />
      </View>
    </Touchable>
  );
}

interface Props<Value> {
  label: string;
  icon?: IconType;
  options: readonly { value: Value; label: string; icon?: IconType }[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  multiple?: boolean;
}

export function FilterPill<Value extends string>({
  label,
  icon,
  options,
  values,
  onChange,
  multiple,
}: Props<Value>) {
  const t = useMessages(commonMessages);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const [first, ...others] = options.filter(({ value }) => values.includes(value));
  const chosen = others.length > 0 ? `${first?.label} +${others.length}` : first?.label;

  function choose(value: Value | null) {
    if (value === null) onChange([]);
    else if (!multiple) onChange([value]);
    else onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
    if (!multiple) close();
  }

  return (
    <>
      <FilterTrigger label={label} chosen={chosen} icon={icon} onPress={() => setOpen(true)} />
      <Sheet
        title={label}
        open={open}
        onClose={close}
        footer={multiple && <Button label={t.done} onPress={close} />}
      >
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} className="-mx-4 -my-2">
          {[{ value: null, label: t.all, icon: undefined }, ...options].map(({ value, ...option }) => {
            const checked = value === null ? values.length === 0 : values.includes(value);
            return (
              <Touchable
                key={value ?? ''}
                haptic
                role={multiple ? 'checkbox' : 'radio'}
                aria-checked={checked}
                onPress={() => choose(value)}
              >
                <RowBody {...option} trailing={checked && <Icon icon={Check} size={20} tone="green" />} />
              </Touchable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
