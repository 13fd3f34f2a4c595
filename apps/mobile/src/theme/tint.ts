import { TINT } from './tokens';
import { withAlpha } from './with-alpha';

/** The wash and border that go with text in this accent. */
export const tint = (accent: string) => ({
  backgroundColor: withAlpha(accent, TINT.fill),
  borderColor: withAlpha(accent, TINT.border),
});
