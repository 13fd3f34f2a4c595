import { FILED_STATUSES, LIMITS, PHENOMENA, PHENOMENON_TYPES, URGENCIES } from '@landslide/domain';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Gauge from 'lucide-react-native/icons/gauge';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Radar from 'lucide-react-native/icons/radar';
import Shapes from 'lucide-react-native/icons/shapes';
import { View } from 'react-native';
import { PhenomenonPictogram } from '@/components/shared/phenomena/phenomenon-pictogram';
import { STATUS_ICONS, URGENCY_ICONS } from '@/components/shared/report-marks';
import { Field } from '@/components/ui/field';
import { FilterPill } from '@/components/ui/filter-pill';
import { IconButton } from '@/components/ui/icon-button';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { searchMessages } from '@/messages/search';
import { useLanguage } from '@/store/language';
import { AreaFilter } from './area-filter';
import { hasChoices, NO_CHOICES, type Choices } from './choices';
import { DateFilter } from './date-filter';

const DISTANCES_KM = [1, 2, 5, 10, 25, 50, 100];

const TYPE_ICONS = PHENOMENON_TYPES.map((value) => ({
  value,
  icon: ({ color }: { color: string }) => <PhenomenonPictogram type={value} size={28} color={color} />,
}));

interface Props {
  choices: Choices;
  onChange: (choices: Choices) => void;
}

export function FilterBar({ choices, onChange }: Props) {
  const t = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const set = (change: Partial<Choices>) => onChange({ ...choices, ...change });

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1">
        <Field
          className="flex-1"
          labelHidden
          label={t.text}
          placeholder={t.textHint}
          value={choices.text}
          onChangeText={(text) => set({ text })}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.nameMaxChars}
        />
        {hasChoices(choices) && (
          <IconButton icon={FunnelX} tone="green" label={t.clear} onPress={() => onChange(NO_CHOICES)} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <FilterPill
          multiple
          label={t.type}
          icon={Shapes}
          options={TYPE_ICONS.map((option) => ({
            ...option,
            label: PHENOMENA[option.value].label[language],
          }))}
          values={choices.type}
          onChange={(type) => set({ type })}
        />
        <FilterPill
          multiple
          label={t.urgency}
          icon={Gauge}
          options={URGENCIES.map((value) => ({
            value,
            label: common.urgency[value],
            icon: URGENCY_ICONS[value],
          }))}
          values={choices.urgency}
          onChange={(urgency) => set({ urgency })}
        />
        <FilterPill
          multiple
          label={t.status}
          icon={ListFilter}
          options={FILED_STATUSES.map((value) => ({
            value,
            label: common.status[value],
            icon: STATUS_ICONS[value],
          }))}
          values={choices.status}
          onChange={(status) => set({ status })}
        />
        <DateFilter value={choices.days} onChange={(days) => set({ days })} />
        <FilterPill
          label={t.distance}
          icon={Radar}
          options={DISTANCES_KM.map((km) => ({ value: `${km}`, label: t.within(km) }))}
          values={choices.km ? [`${choices.km}`] : []}
          onChange={([km]) => set({ km: km ? Number(km) : null })}
        />
        <AreaFilter value={choices.area} onChange={(area) => set({ area })} />
      </View>
    </View>
  );
}
