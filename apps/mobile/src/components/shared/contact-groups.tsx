import { CONTACT_CATEGORIES, type ContactCategory, type EmergencyContact } from '@landslide/domain';
import Ambulance from 'lucide-react-native/icons/ambulance';
import BookUser from 'lucide-react-native/icons/book-user';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import type { IconType } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { useMessages } from '@/hooks/use-messages';
import { emergencyMessages } from '@/messages/emergency';

export const CATEGORY_ICONS: Record<ContactCategory, IconType> = {
  rescue: LifeBuoy,
  medical: Ambulance,
  authority: Landmark,
  other: BookUser,
};

interface Props {
  /** In the server's order. */
  contacts: readonly EmergencyContact[];
  renderRow: (contact: EmergencyContact) => ReactElement;
}

export function ContactGroups({ contacts, renderRow }: Props) {
  const { categories } = useMessages(emergencyMessages);
  return CONTACT_CATEGORIES.map((category) => {
    const members = contacts.filter((contact) => contact.category === category);
    return (
      members.length > 0 && (
        <RowGroup key={category} title={categories[category]} icon={CATEGORY_ICONS[category]}>
          {members.map(renderRow)}
        </RowGroup>
      )
    );
  });
}
