import { contactSchema, instantSchema } from '@landslide/domain';
import { z } from 'zod';
import { create } from 'zustand';
import { client } from '@/lib/client';
import { onForegroundChange } from '@/lib/foreground';
import { keyValue } from '@/lib/key-value';
import { network } from '@/lib/network';
import { settings } from '@/lib/settings';

// Apart from the query cache, which expires and is emptied at sign-out.
const RECORD_KEY = `emergency-contacts:${settings.serverUrl}`;

const recordSchema = z.object({ contacts: contactSchema.array(), syncedAt: instantSchema.nullable() });

interface ContactsState extends z.output<typeof recordSchema> {
  restored: boolean;
  refreshing: boolean;
  /** Why the last refresh failed. */
  error: unknown;
}

export const useEmergencyContacts = create<ContactsState>(() => ({
  contacts: [],
  syncedAt: null,
  restored: false,
  refreshing: false,
  error: null,
}));

const { getState, setState } = useEmergencyContacts;

const restoring = keyValue
  .get(RECORD_KEY)
  .then((stored) => stored !== null && setState(recordSchema.parse(JSON.parse(stored))))
  // The default number stands in for a record that cannot be read, until a refresh replaces it.
  .catch(() => undefined)
  .then(() => setState({ restored: true }));

let latestRefresh = 0;

/** Only a valid reply replaces the list, and of overlapping refreshes only the last. Never rejects. */
export async function refreshEmergencyContacts(): Promise<void> {
  const refresh = ++latestRefresh;
  setState({ refreshing: true });
  try {
    await restoring;
    const contacts = await client.call({
      path: '/emergency-contacts',
      reply: recordSchema.shape.contacts,
      anonymous: true,
    });
    if (refresh !== latestRefresh) return;
    const record = { contacts, syncedAt: new Date().toISOString() };
    // With a full disk the new numbers are still shown, along with the failure.
    await keyValue.set(RECORD_KEY, JSON.stringify(record)).finally(() => setState(record));
    setState({ refreshing: false, error: null });
  } catch (error) {
    if (refresh === latestRefresh) setState({ refreshing: false, error });
  }
}

/** Fetches the list now and at each chance of a link, so that it is there before anyone needs it. */
export function keepEmergencyContactsFresh(): () => void {
  const refresh = () => void refreshEmergencyContacts();
  let link = client.getSnapshot().link;
  const stops = [
    network.subscribe(() => network.isConnected() && refresh()),
    onForegroundChange((inForeground) => inForeground && refresh()),
    // A link can return with no word from the system; syncing is then the first to notice.
    client.subscribe(() => {
      const wasOffline = link === 'offline';
      link = client.getSnapshot().link;
      if (wasOffline && link === 'online' && !getState().refreshing) refresh();
    }),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
