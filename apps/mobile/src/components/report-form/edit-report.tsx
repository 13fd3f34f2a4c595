import { canChange } from '@landslide/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useGoBack } from '@/hooks/use-go-back';
import { useMessages } from '@/hooks/use-messages';
import { useReport } from '@/hooks/use-report';
import { useUser } from '@/hooks/use-session';
import { useSnapshot } from '@/hooks/use-snapshot';
import { client } from '@/lib/client';
import { reportFormMessages } from '@/messages/report-form';
import { openingOfEdit, type Opening } from './opening';
import { ReportForm } from './report-form';

function NotEditable({ id }: { id: string }) {
  const t = useMessages(reportFormMessages);
  const goBack = useGoBack(`/report/${id}`);
  const interrupted = useSnapshot(({ openForms }) => openForms.find((form) => form.id === id));
  const discard = useAction(() => client.discardForm(id).then(goBack));

  return (
    <SheetScreen title={t.editReport} onClose={goBack}>
      <View className="gap-4 py-4">
        <EmptyView icon={Lock} tone="neutral" title={t.cannotEdit} message={t.cannotEditDetail} />
        {interrupted && (
          <Section title={t.unsavedText}>
            <Text selectable>{interrupted.fields.description}</Text>
            <Button
              variant="outline"
              tone="red"
              label={t.discardChanges}
              busy={discard.busy}
              onPress={discard.run}
            />
          </Section>
        )}
      </View>
    </SheetScreen>
  );
}

/** Once open, the form stays open whatever a sync brings, so that nothing typed vanishes. */
export function EditReport({ id }: { id: string }) {
  const user = useUser();
  const report = useReport(id);
  const [opening, setOpening] = useState<Opening | null>(null);
  if (!opening && user && report && canChange(user, report))
    setOpening(openingOfEdit(client.getSnapshot(), report));

  return opening ? <ReportForm opening={opening} /> : <NotEditable id={id} />;
}
