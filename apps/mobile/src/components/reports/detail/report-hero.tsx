import { canChange, type User } from '@landslide/domain';
import type { ReportView } from '@landslide/sync';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { DeliveryLine } from '@/components/shared/delivery-line';
import { PhenomenonPictogram } from '@/components/shared/phenomena/phenomenon-pictogram';
import { StatusPill, UrgencyFact } from '@/components/shared/report-marks';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { useReportTitle } from '@/hooks/use-report-title';
import { client } from '@/lib/client';
import { commonMessages } from '@/messages/common';
import { detailMessages } from '@/messages/report-detail';
import { confirm } from '@/store/confirm';
import { tint } from '@/theme/tint';
import { URGENCY_TONES } from '@/theme/tones';
import { usePalette } from '@/theme/use-palette';

function OwnerButtons({ id }: { id: string }) {
  const t = useMessages(detailMessages);
  const common = useMessages(commonMessages);
  const withdraw = useAction(async () => {
    const question = { title: t.deleteQuestion, message: t.deleteDetail, confirmLabel: common.delete };
    if (await confirm({ ...question, destructive: true })) await client.withdraw(id);
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        className="grow"
        icon={PencilLine}
        label={common.edit}
        onPress={() => router.navigate(`/report/${id}/edit`)}
      />
      <Button
        variant="outline"
        tone="red"
        className="grow"
        icon={Trash}
        label={common.delete}
        onPress={withdraw.run}
      />
    </View>
  );
}

export function ReportHero({ report, user }: { report: ReportView; user: User }) {
  const t = useMessages(detailMessages);
  const formats = useFormats();
  const palette = usePalette();
  const title = useReportTitle()(report);
  const tone = report.deleted ? 'neutral' : URGENCY_TONES[report.urgency];
  const rejection = report.statusEvents.find(({ to }) => to === 'rejected')?.comment;

  return (
    <Card
      role="region"
      aria-label={t.summary}
      tone={tone}
      depth="action"
      texture="waves"
      className="gap-3 p-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-card" style={tint(palette[tone])}>
          <PhenomenonPictogram type={report.type} size={36} color={palette[tone]} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" tone="quiet">
            {[report.placeName, formats.dateTime(report.eventAt)].filter(Boolean).join('\n')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <UrgencyFact urgency={report.urgency} />
        <StatusPill status={report.status} deleted={report.deleted} />
        {report.isMine && report.delivery.state === 'delivered' && (
          <View className="ml-auto">
            <DeliveryLine delivery={report.delivery} />
          </View>
        )}
      </View>
      {report.deleted && <Callout tone="neutral" message={t.withdrawnDetail} />}
      {rejection ? <Callout tone="red" title={t.rejectedBecause} message={rejection} /> : null}
      {canChange(user, report) && <OwnerButtons id={report.id} />}
    </Card>
  );
}
