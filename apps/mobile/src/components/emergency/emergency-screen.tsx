import { useFocusEffect } from 'expo-router';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { View } from 'react-native';
import { ContactGroups } from '@/components/shared/contact-groups';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { LoadingView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDial } from '@/hooks/use-dial';
import { useGoBack } from '@/hooks/use-go-back';
import { useMessages } from '@/hooks/use-messages';
import { useRescueNumber } from '@/hooks/use-rescue-number';
import { useSession } from '@/hooks/use-session';
import { settings } from '@/lib/settings';
import { emergencyMessages } from '@/messages/emergency';
import { refreshEmergencyContacts, useEmergencyContacts } from '@/store/emergency-contacts';
import { ContactRow } from './contact-row';
import { SyncLine } from './sync-line';

const refresh = () => void refreshEmergencyContacts();

function RescueCard() {
  const t = useMessages(emergencyMessages);
  const number = useRescueNumber();
  const call = useDial();
  return (
    <Card tone="red" depth="action" texture="corner" hills className="gap-4 p-4">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t.inDanger}
        </Text>
        <Text variant="small" tone="quiet">
          {t.advice}
        </Text>
      </View>
      <Button large tone="red" icon={PhoneCall} label={t.call(number)} onPress={() => call(number)} />
    </Card>
  );
}

function Contacts() {
  const t = useMessages(emergencyMessages);
  const { contacts, restored } = useEmergencyContacts();
  if (!restored) return <LoadingView rows={2} />;

  return (
    <>
      {contacts.length === 0 && (
        <Card>
          <ContactRow name={t.national} area={null} phone={settings.emergencyNumber} />
        </Card>
      )}
      <ContactGroups
        contacts={contacts}
        renderRow={(contact) => <ContactRow key={contact.id} {...contact} />}
      />
      <SyncLine />
    </>
  );
}

export function EmergencyScreen() {
  const t = useMessages(emergencyMessages);
  const signedIn = useSession() !== null;
  const backToSignIn = useGoBack('/sign-in');
  useFocusEffect(refresh);

  return (
    <Screen title={t.title} inTabs={signedIn} leading={signedIn ? undefined : 'back'} onLeave={backToSignIn}>
      <RescueCard />
      <Contacts />
    </Screen>
  );
}
