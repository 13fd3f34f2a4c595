import { DAY_MS } from '@landslide/domain';
import { instant, type Clock } from '../clock';
import type { Db } from '../db/schema';
import { Refusal } from '../http/refusal';

export const CODE_LIFETIME_MS = 10 * 60_000;

export const CODE_LIMITS = {
  perEmail: 5,
  /** Holds a patient guesser to 150 tries a day. */
  unusedPerEmailDaily: 30,
  /** High, since a village or a whole mobile network can share one address. */
  perClientAddress: 3000,
};

/** Counted in the database, so that the limits hold across server processes. */
export async function refuseTooManyCodes(db: Db, clock: Clock, email: string, clientAddress: string) {
  const codes = db.selectFrom('sign_in_codes').select('asked_at');
  const ofEmail = codes.where('email', '=', email);
  const rules = [
    {
      counted: ofEmail.where('is_used', '=', false),
      most: CODE_LIMITS.unusedPerEmailDaily,
      windowMs: DAY_MS,
    },
    { counted: ofEmail, most: CODE_LIMITS.perEmail, windowMs: CODE_LIFETIME_MS },
    {
      counted: codes.where('client_address', '=', clientAddress),
      most: CODE_LIMITS.perClientAddress,
      windowMs: CODE_LIFETIME_MS,
    },
  ];

  for (const { counted, most, windowMs } of rules) {
    const blocking = await counted
      .where('asked_at', '>', instant(clock, -windowMs))
      .orderBy('asked_at', 'desc')
      .offset(most - 1)
      .limit(1)
      .executeTakeFirst();
    if (!blocking) continue;
    const retryAfterS = (Date.parse(blocking.asked_at) + windowMs - clock.now()) / 1000;
    const message = `Too many codes were asked for. Use the last one, or ask again in ${Math.ceil(retryAfterS / 60)} min.`;
    throw new Refusal('rate_limited', message, { retryAfterS });
  }
}
