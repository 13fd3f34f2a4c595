import { LIMITS } from '@landslide/domain';
import Check from 'lucide-react-native/icons/check';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/loaded';
import { Field } from '@/components/ui/field';
import { FilterTrigger } from '@/components/ui/filter-pill';
import { Icon } from '@/components/ui/icon';
import { RowBody } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { searchMessages } from '@/messages/search';
import type { ChosenArea } from './choices';
import { useAreas } from './use-areas';

interface Props {
  value: ChosenArea | null;
  onChange: (area: ChosenArea | null) => void;
}

function AreaChoices({ value, onChange }: Props) {
  const t = useMessages(searchMessages);
  const { all } = useMessages(commonMessages);
  const [typed, setTyped] = useState('');
  const found = useAreas(typed);

  function option(key: string, area: ChosenArea | null, within?: string | null) {
    const checked = area?.code === value?.code;
    return (
      <Touchable key={key} haptic role="radio" aria-checked={checked} onPress={() => onChange(area)}>
        <RowBody
          label={area?.name ?? all}
          value={within ?? undefined}
          trailing={checked && <Icon icon={Check} size={20} tone="green" />}
        />
      </Touchable>
    );
  }

  return (
    <>
      <Field
        label={t.findArea}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        maxLength={LIMITS.nameMaxChars}
      />
      <Loaded from={found}>
        {({ areas, more }) => (
          <>
            <View role="radiogroup" aria-label={t.area} className="-mx-4 -my-2">
              {option('', null)}
              {areas.map((area) => option(`${area.level} ${area.code}`, area, area.within))}
            </View>
            {(more || areas.length === 0) && (
              <Text variant="small" tone="quiet">
                {more ? t.moreAreas : t.noAreas}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </>
  );
}

export function AreaFilter({ value, onChange }: Props) {
  const t = useMessages(searchMessages);
  const [open, setOpen] = useState(false);

  function choose(area: ChosenArea | null) {
    onChange(area);
    setOpen(false);
  }

  return (
    <>
      <FilterTrigger label={t.area} icon={LandPlot} chosen={value?.name} onPress={() => setOpen(true)} />
      <Sheet title={t.area} open={open} onClose={() => setOpen(false)}>
        <AreaChoices value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
