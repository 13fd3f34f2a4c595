import { createHash, randomBytes } from 'node:crypto';

/** Tells a key from an access token, for the server and for secret scanners. */
export const KEY_PREFIX = 'lfk_';

export const newKey = () => KEY_PREFIX + randomBytes(24).toString('hex');

/** A key is 192 random bits, so a salt or a slow hash would add nothing. */
export const hashKey = (key: string) => createHash('sha256').update(key).digest('hex');
