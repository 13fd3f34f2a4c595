import type { Urgency } from '@landslide/domain';

const DARK_INK = '#1A1816';

/** The same in both themes. The palette's accents are dark enough for text, and as dots they look alike. */
export const PIN_COLORS: Record<Urgency, { fill: string; ink: string }> = {
  low: { fill: '#4CB377', ink: DARK_INK },
  medium: { fill: '#F5CE42', ink: DARK_INK },
  high: { fill: '#F28424', ink: DARK_INK },
  critical: { fill: '#CC2222', ink: '#FFFFFF' },
};
