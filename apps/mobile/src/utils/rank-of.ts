import { canAdminister, type User } from '@landslide/domain';

/** A role and the admin flag, as the one word that people use for them. */
export const RANKS = ['reporter', 'manager', 'admin'] as const;
export type Rank = (typeof RANKS)[number];

export const rankOf = (user: User): Rank => (canAdminister(user) ? 'admin' : user.role);
