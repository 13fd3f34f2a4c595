import type { EmergencyContact } from '@landslide/domain';
import { useEffect, useState } from 'react';
import { ContactGroups } from '@/components/shared/contact-groups';
import { Loaded } from '@/components/shared/loaded';
import { Row } from '@/components/ui/row-group';
import { EmptyView } from '@/components/ui/states';
import { useMessages } from '@/hooks/use-messages';
import { settings } from '@/lib/settings';
import { contactMessages } from '@/messages/admin-directory';
import { refreshEmergencyContacts, useEmergencyContacts } from '@/store/emergency-contacts';
import { AdminPage } from '../parts/admin-page';
import { PAGE_ICONS } from '../parts/page-icons';
import { ContactSheet } from './contact-sheet';

export function ContactsPage() {
  const t = useMessages(contactMessages);
  const { contacts, syncedAt, error } = useEmergencyContacts();
  const [editing, setEditing] = useState<{ contact: EmergencyContact | null }>();
  useEffect(() => void refreshEmergencyContacts(), []);

  const renderRow = (contact: EmergencyContact) => (
    <Row
      key={contact.id}
      label={contact.name}
      hint={[contact.phone, contact.area].filter(Boolean).join(' · ')}
      onPress={() => setEditing({ contact })}
    />
  );

  return (
    <AdminPage page="contacts" action={{ label: t.add, onPress: () => setEditing({ contact: null }) }}>
      <Loaded from={{ data: syncedAt ? contacts : undefined, error, refetch: refreshEmergencyContacts }}>
        {(listed) =>
          listed.length > 0 ? (
            <ContactGroups contacts={listed} renderRow={renderRow} />
          ) : (
            <EmptyView
              icon={PAGE_ICONS.contacts}
              title={t.empty}
              message={t.emptyDetail(settings.emergencyNumber)}
            />
          )
        }
      </Loaded>
      {editing && <ContactSheet {...editing} onClose={() => setEditing(undefined)} />}
    </AdminPage>
  );
}
