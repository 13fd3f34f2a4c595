import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@landslide/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { useErrorText } from '@/hooks/use-error-text';
import { useMessages } from '@/hooks/use-messages';
import { client } from '@/lib/client';
import { signInMessages } from '@/messages/sign-in';

interface Props {
  initialEmail: string;
  onAwaitCode: (email: string) => void;
}

export function EmailStep({ initialEmail, onAwaitCode }: Props) {
  const t = useMessages(signInMessages);
  const errorText = useErrorText();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const send = handleSubmit(async ({ email }) => {
    try {
      await client.requestCode(email);
      onAwaitCode(email);
    } catch (error) {
      setError('root', { message: errorText(error) });
    }
  });
  // A phone may close the app while its owner is reading the e-mail.
  const skipSending = handleSubmit(({ email }) => onAwaitCode(email));

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t.email}
        hint={t.emailHint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      <FieldError error={formState.errors.root?.message} />
      <Button icon={Mail} label={t.sendCode} busy={formState.isSubmitting} onPress={() => void send()} />
      <Button variant="plain" className="-my-2" label={t.haveCode} onPress={() => void skipSending()} />
    </>
  );
}
