import { HOUR_MS } from '@landslide/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DateTimeField } from '@/components/shared/date-time-field';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { useMessages } from '@/hooks/use-messages';
import { reportFormMessages } from '@/messages/report-form';
import { useFormSession } from './form-session';

const HOURS_BACK = [0, 1, 3, 24] as const;

/** When the oldest library photo still in the form was taken, if that is known. */
function usePhotoTime(): string | undefined {
  const { control, intake } = useFormSession();
  const takenAt = useStore(intake.store, (state) => state.takenAt);
  const photos = useWatch({ control, name: 'photos' });
  return photos.flatMap(({ id }) => takenAt[id] ?? []).sort()[0];
}

export function TimePart() {
  const t = useMessages(reportFormMessages);
  const { opening, form, control, finder } = useFormSession();
  const { field, fieldState } = useController({ control, name: 'eventAt' });
  const photoTime = usePhotoTime();
  const [choice, setChoice] = useState<number | 'photo' | null>(
    opening.kind === 'new' && !opening.recovered ? 0 : null,
  );

  function change(to: Date, by: typeof choice): void {
    setChoice(by);
    form.setValue('eventAt', to.toISOString(), { shouldValidate: true });
  }

  return (
    <View ref={finder.placeOf('eventAt')}>
      <Section ruled title={t.eventTime}>
        <ChipGroup label={t.quickTimes}>
          {HOURS_BACK.map((hours) => (
            <Chip
              key={hours}
              tone="blue"
              label={t.hoursBack[hours]}
              selected={choice === hours}
              onPress={() => change(new Date(Date.now() - hours * HOUR_MS), hours)}
            />
          ))}
          {photoTime && (
            <Chip
              tone="blue"
              label={t.timeOfPhoto}
              selected={choice === 'photo'}
              onPress={() => change(new Date(photoTime), 'photo')}
            />
          )}
        </ChipGroup>
        <DateTimeField
          label={t.eventTime}
          value={new Date(field.value ?? Date.now())}
          invalid={fieldState.invalid}
          onChange={(date) => change(date, null)}
        />
        <FieldError error={fieldState.error?.message} />
      </Section>
    </View>
  );
}
