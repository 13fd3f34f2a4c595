import type { EmergencyContact } from '@landslide/domain';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { IconBadge } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDial } from '@/hooks/use-dial';
import { useMessages } from '@/hooks/use-messages';
import { emergencyMessages } from '@/messages/emergency';

export function ContactRow({ name, area, phone }: Pick<EmergencyContact, 'name' | 'area' | 'phone'>) {
  const t = useMessages(emergencyMessages);
  const call = useDial();

  return (
    <Touchable
      haptic
      label={t.callContact([name, area, phone].filter(Boolean).join(', '))}
      onPress={() => call(phone)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{name}</Text>
        {area ? (
          <Text variant="small" tone="quiet">
            {area}
          </Text>
        ) : null}
        <Text variant="figure" tone="green">
          {phone}
        </Text>
      </View>
      <IconBadge round icon={Phone} tone="green" size={44} />
    </Touchable>
  );
}
