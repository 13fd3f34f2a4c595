import type { Status, Urgency } from '@landslide/domain';
import type { Tone } from './tokens';

export const URGENCY_TONES: Record<Urgency, Tone> = {
  low: 'green',
  medium: 'gold',
  high: 'amber',
  critical: 'red',
};

export const STATUS_TONES: Record<Status, Tone> = {
  draft: 'neutral',
  queued: 'amber',
  submitted: 'blue',
  verified: 'green',
  rejected: 'red',
  resolved: 'gold',
};
