import { useEffect } from 'react';
import { Alert } from 'react-native';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { useOpenQuestion } from '@/store/confirm';

/** The system's own alert, which shows above any sheet or modal. */
export function ConfirmHost() {
  const t = useMessages(commonMessages);
  const { question } = useOpenQuestion();

  useEffect(() => {
    if (!question) return;
    const { title, message, confirmLabel, cancelLabel = t.cancel, destructive, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question, t]);

  return null;
}
