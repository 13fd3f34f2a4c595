import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useSession } from '@/hooks/use-session';
import { commonMessages } from '@/messages/common';
import { LANGUAGE_NAMES, signInMessages } from '@/messages/sign-in';
import { useLanguage, useLanguageStore } from '@/store/language';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { SlopeDrawing } from './slope-drawing';

function Welcome() {
  const t = useMessages(signInMessages);
  const { appName } = useMessages(commonMessages);
  return (
    <View className="gap-1">
      <SlopeDrawing />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {appName}
      </Text>
      <Text tone="quiet" className="text-center">
        {t.tagline}
      </Text>
    </View>
  );
}

function LanguageSwitch() {
  const other = useLanguage() === 'en' ? 'vi' : 'en';
  const choose = useLanguageStore((state) => state.choose);
  return (
    <Button
      variant="plain"
      tone="neutral"
      icon={Languages}
      label={LANGUAGE_NAMES[other]}
      onPress={() => choose(other)}
    />
  );
}

/** `reportId` is the report that a link asked for. */
export function SignInScreen({ reportId }: { reportId?: string }) {
  const t = useMessages(signInMessages);
  const session = useSession();
  const [email, setEmail] = useState(session?.user.email ?? '');
  const [awaitingCode, setAwaitingCode] = useState(false);
  const signedIn = session?.expired === false;

  useEffect(() => {
    if (signedIn) router.dismissTo(reportId ? `/report/${encodeURIComponent(reportId)}` : '/');
  }, [signedIn, reportId]);

  function awaitCode(address: string) {
    setEmail(address);
    setAwaitingCode(true);
  }

  return (
    <Screen contours {...(session?.expired && { title: t.again, leading: 'back' })}>
      <View className="w-full max-w-dialog grow justify-center gap-4 self-center">
        {!session?.expired && <Welcome />}
        <Card depth="action" texture="corner" className="gap-3 p-4">
          <Text role="heading" variant="heading">
            {awaitingCode ? t.codeTitle : t.title}
          </Text>
          {awaitingCode ? (
            <CodeStep email={email} onChangeAddress={() => setAwaitingCode(false)} />
          ) : (
            <EmailStep initialEmail={email} onAwaitCode={awaitCode} />
          )}
        </Card>
        <View className="gap-1">
          <Button
            variant="outline"
            tone="red"
            icon={PhoneCall}
            label={t.emergency}
            onPress={() => router.push('/emergency')}
          />
          <LanguageSwitch />
        </View>
      </View>
    </Screen>
  );
}
