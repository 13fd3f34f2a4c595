import { Pressable, View } from 'react-native';
import type { SwitchProps } from './gluestack';
import { lazyView } from './lazy-view';
import { RowBody } from './row-group';

const ThemedSwitch = lazyView(() => import('./gluestack').then((kit) => kit.ThemedSwitch), null);

export function SwitchRow({ hint, ...control }: SwitchProps & { hint?: string }) {
  const toggle = () => control.onChange(!control.value);
  return (
    <View className="flex-row items-center pr-4">
      {/* The words toggle too, for a thumb; the keyboard and screen readers use the switch. */}
      <Pressable accessible={false} tabIndex={-1} onPress={toggle} className="flex-1 active:opacity-70">
        <RowBody label={control.label} hint={hint} />
      </Pressable>
      <ThemedSwitch {...control} />
    </View>
  );
}
