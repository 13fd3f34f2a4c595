import { Modal, ScrollView, View } from 'react-native';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { useOpenQuestion } from '@/store/confirm';
import { SCRIM } from '@/theme/tokens';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

export function ConfirmHost() {
  const t = useMessages(commonMessages);
  const { question } = useOpenQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t.cancel, destructive, answer } = question;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView
        style={{ backgroundColor: SCRIM }}
        contentContainerClassName="grow items-center justify-center p-4"
      >
        <Card depth="hero" texture="corner" className="w-full max-w-dialog gap-2 p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
          <View className="mt-3 flex-row flex-wrap gap-2">
            <Button
              variant="recessed"
              className="max-w-full grow"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button
              tone={destructive ? 'red' : 'green'}
              className="max-w-full grow"
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}
