import { router, useIsFocused } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { useReport } from '@/hooks/use-report';
import { useSnapshot } from '@/hooks/use-snapshot';
import { client } from '@/lib/client';
import { homeMessages } from '@/messages/home';
import { confirm } from '@/store/confirm';

export function InterruptedForm() {
  const t = useMessages(homeMessages);
  const formats = useFormats();
  // While a form is open over Home, its autosave is no interruption.
  const focused = useIsFocused();
  const form = useSnapshot(({ openForms }) => (focused ? openForms[0] : undefined));
  const isEdit = useReport(form?.id ?? '') !== undefined;

  const discard = useAction(async (id: string) => {
    const question = { title: t.discardQuestion, message: t.discardDetail, confirmLabel: t.discard };
    if (await confirm({ ...question, destructive: true })) await client.discardForm(id);
  });

  if (!form) return null;
  const resume = () => router.navigate(isEdit ? `/report/${form.id}/edit` : `/report/new?draft=${form.id}`);

  return (
    <Callout
      tone="blue"
      icon={History}
      title={isEdit ? t.interruptedEdit : t.interrupted}
      message={t.lastChanged(formats.ago(form.savedAt))}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          tone="blue"
          className="grow"
          label={t.discard}
          onPress={() => discard.run(form.id)}
        />
        <Button tone="blue" className="grow" label={t.resume} onPress={resume} />
      </View>
    </Callout>
  );
}
