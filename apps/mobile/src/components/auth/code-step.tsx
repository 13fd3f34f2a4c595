import { zodResolver } from '@hookform/resolvers/zod';
import { codeEntrySchema } from '@landslide/domain';
import { ApiError } from '@landslide/sync';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useMessages } from '@/hooks/use-messages';
import { client } from '@/lib/client';
import { signInMessages } from '@/messages/sign-in';
import { showToast } from '@/store/toast';

const isWrongCode = (error: unknown) =>
  error instanceof ApiError && error.failure.kind === 'refused' && error.failure.body.code === 'wrong_code';

export function CodeStep({ email, onChangeAddress }: { email: string; onChangeAddress: () => void }) {
  const t = useMessages(signInMessages);
  const errorText = useErrorText();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeEntrySchema),
    defaultValues: { email, code: '' },
  });

  const signIn = handleSubmit(async ({ code }) => {
    try {
      await client.signIn(email, code);
    } catch (error) {
      setError('code', { message: isWrongCode(error) ? t.wrongCode : errorText(error) });
    }
  });
  const resend = useAction(async () => {
    await client.requestCode(email);
    showToast({ title: t.resent });
  });

  return (
    <>
      <Text tone="quiet">{t.codeSent(email)}</Text>
      <FormField
        control={control}
        name="code"
        label={t.code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => void signIn()}
      />
      <Button label={t.submit} busy={formState.isSubmitting} onPress={() => void signIn()} />
      <View className="-mx-4 -my-2 flex-row flex-wrap justify-around">
        <Button variant="plain" label={t.resend} busy={resend.busy} onPress={resend.run} />
        <Button variant="plain" label={t.otherAddress} onPress={onChangeAddress} />
      </View>
    </>
  );
}
