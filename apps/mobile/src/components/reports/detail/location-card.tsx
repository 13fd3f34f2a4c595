import { hasLowAccuracy, NO_ACCURACY } from '@landslide/domain';
import type { ReportView } from '@landslide/sync';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { SiteMap } from '@/components/shared/map/site-map';
import { Fact } from '@/components/ui/pill';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { detailMessages } from '@/messages/report-detail';
import { DetailCard, Entry } from './detail-card';

export function LocationCard({ report }: { report: ReportView }) {
  const t = useMessages(detailMessages);
  const formats = useFormats();
  const { lat, lng, accuracyM } = report;
  const byHand = report.locationAdjusted || accuracyM === NO_ACCURACY;
  const areasSmallestFirst = [...report.areas].sort((a, b) => b.level - a.level);

  return (
    <DetailCard title={t.location} icon={MapPin}>
      <View className="h-44 overflow-hidden rounded-control border border-line">
        <SiteMap
          still
          label={t.mapLabel}
          focus={{ center: { lat, lng } }}
          pin={{ lat, lng }}
          pinUrgency={report.urgency}
        />
      </View>
      <Entry name={t.placeName} value={report.placeName} />
      <Entry name={t.area} value={areasSmallestFirst.map(({ name }) => name).join(', ')} />
      <Entry figure name={t.coordinates} value={formats.coordinates(report)} />
      <Entry name={t.accuracy} value={byHand ? t.byHand : t.within(formats.distance(accuracyM))} />
      {!byHand && hasLowAccuracy(accuracyM) && (
        <Fact tone="amber" icon={TriangleAlert} label={t.lowAccuracy} />
      )}
    </DetailCard>
  );
}
