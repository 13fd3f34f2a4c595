import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useMessages } from '@/hooks/use-messages';
import { adminMessages } from '@/messages/admin';
import { showToast } from '@/store/toast';

export function Copyable({ label, text }: { label: string; text: string }) {
  const t = useMessages(adminMessages);
  const copy = useAction(async () =>
    showToast(
      (await setStringAsync(text))
        ? { title: t.copied, tone: 'green' }
        : { title: t.copyFailed, tone: 'amber' },
    ),
  );
  return (
    <View className="flex-row items-center rounded-control border border-line bg-card pl-3">
      <View className="flex-1 py-2">
        <Text selectable variant="figure">
          {text}
        </Text>
      </View>
      <IconButton icon={Copy} tone="green" label={`${t.copy}: ${label}`} onPress={copy.run} />
    </View>
  );
}
