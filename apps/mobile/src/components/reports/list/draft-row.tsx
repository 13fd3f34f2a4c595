import { urgencyOfDraft } from '@landslide/domain';
import { photoFileName, type Draft } from '@landslide/sync';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { StatusPill, UrgencyFact } from '@/components/shared/report-marks';
import { ReportThumbnail } from '@/components/shared/report-thumbnail';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { useMinute } from '@/hooks/use-minute';
import { useReportTitle } from '@/hooks/use-report-title';
import { client } from '@/lib/client';
import { commonMessages } from '@/messages/common';
import { reportsMessages } from '@/messages/reports';
import { confirm } from '@/store/confirm';

export function DraftRow({ draft: { id, savedAt, fields } }: { draft: Draft }) {
  const t = useMessages(reportsMessages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const titleOf = useReportTitle();
  useMinute();
  const { type, otherText } = fields;
  const urgency = urgencyOfDraft(fields);

  const remove = useAction(async () => {
    const question = {
      title: t.deleteDraftQuestion,
      message: t.deleteDraftDetail,
      confirmLabel: common.delete,
    };
    if (await confirm({ ...question, destructive: true })) await client.deleteDraft(id);
  });

  return (
    <Card className="flex-row items-center pr-1">
      <Touchable
        role="link"
        onPress={() => router.navigate(`/report/new?draft=${id}`)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        <ReportThumbnail
          type={type}
          photos={fields.photos.map((photo) => ({ localName: photoFileName(id, photo.id) }))}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={2}>
            {type ? titleOf({ type, otherText }) : t.untitledDraft}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {[formats.ago(savedAt), fields.placeName || fields.description].filter(Boolean).join(' · ')}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {urgency && <UrgencyFact urgency={urgency} />}
            <StatusPill status="draft" />
          </View>
        </View>
      </Touchable>
      <IconButton icon={Trash} tone="neutral" label={t.deleteDraft} onPress={remove.run} />
    </Card>
  );
}
