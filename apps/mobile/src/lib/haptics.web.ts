import type * as Phone from './haptics';

// A browser can only buzz, which feels like an alarm and not like a press.
const nothing = () => undefined;

export const haptics: typeof Phone.haptics = {
  tap: nothing,
  select: nothing,
  success: nothing,
  warning: nothing,
};
