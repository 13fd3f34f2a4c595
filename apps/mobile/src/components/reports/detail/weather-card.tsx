import { translateWeather, type WeatherSnapshot } from '@landslide/domain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormats } from '@/hooks/use-formats';
import { useMessages } from '@/hooks/use-messages';
import { detailMessages } from '@/messages/report-detail';
import { useLanguage } from '@/store/language';
import { DetailCard } from './detail-card';

export function WeatherCard({ weather }: { weather: WeatherSnapshot | null }) {
  const t = useMessages(detailMessages);
  const formats = useFormats();
  const language = useLanguage();

  return (
    <DetailCard title={t.weather} icon={CloudSun}>
      {weather && (
        <View className="flex-row flex-wrap items-center gap-x-4">
          <Text variant="title">{formats.number(weather.tempC, 0)} °C</Text>
          <View className="shrink grow basis-40">
            <Text variant="label">{translateWeather(weather.description, language)}</Text>
            {weather.rain1hMm !== null && (
              <Text variant="small">{t.rainLastHour(formats.number(weather.rain1hMm))}</Text>
            )}
          </View>
        </View>
      )}
      <Text variant="small" tone="quiet">
        {weather ? t.weatherWhenFiled(formats.dateTime(weather.observedAt)) : t.noWeather}
      </Text>
    </DetailCard>
  );
}
