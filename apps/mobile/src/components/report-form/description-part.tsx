import { addWrittenDescription, cleanText, countChars, LIMITS } from '@landslide/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { reportFormMessages } from '@/messages/report-form';
import { useLanguage } from '@/store/language';
import { useFormSession } from './form-session';

function CharCount() {
  const { control } = useFormSession();
  const count = countChars(cleanText(useWatch({ control, name: 'description' })));
  return (
    <Text variant="small" tone={count > LIMITS.descriptionMaxChars ? 'red' : 'quiet'}>
      {count}/{LIMITS.descriptionMaxChars}
    </Text>
  );
}

export function DescriptionPart() {
  const t = useMessages(reportFormMessages);
  const language = useLanguage();
  const { form, control, set, finder } = useFormSession();

  function write(): void {
    const { type, observations, description } = form.getValues();
    if (type) set('description', addWrittenDescription({ type, observations, description }, language));
    else void form.trigger('type').then(() => finder.showFirst(['type']));
  }

  return (
    <View ref={finder.placeOf('description')}>
      <Section ruled title={t.description} aside={<CharCount />}>
        <Button variant="outline" icon={PenLine} label={t.writeIt} onPress={write} />
        <FormField
          multiline
          labelHidden
          control={control}
          name="description"
          label={t.description}
          placeholder={t.descriptionPlaceholder}
        />
      </Section>
    </View>
  );
}
