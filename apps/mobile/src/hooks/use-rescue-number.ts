import { settings } from '@/lib/settings';
import { useEmergencyContacts } from '@/store/emergency-contacts';

/** The first rescue contact that serves everywhere, or the default: a local team may be far away. */
export const useRescueNumber = () =>
  useEmergencyContacts(
    ({ contacts }) =>
      contacts.find(({ category, area }) => category === 'rescue' && area === null)?.phone ??
      settings.emergencyNumber,
  );
