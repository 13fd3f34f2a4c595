import { CONTACT_CATEGORIES, type ContactCategory } from '@landslide/domain';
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

interface Props<Contact> {
  /** In the server's order. */
  contacts: readonly Contact[];
  renderRow: (contact: Contact) => ReactElement;
}

export function ContactGroups<Contact extends { category: ContactCategory }>(props: Props<Contact>) {
  const { categories } = useMessages(emergencyMessages);
  return CONTACT_CATEGORIES.map((category) => {
    const members = props.contacts.filter((contact) => contact.category === category);
    return (
      members.length > 0 && (
        <RowGroup key={category} title={categories[category]} icon={CATEGORY_ICONS[category]}>
          {members.map(props.renderRow)}
        </RowGroup>
      )
    );
  });
}
