import type { Role } from '@landslide/domain';
import type { Generated } from 'kysely';

export interface UserRow {
  id: string;
  email: string;
  display_name: string;
  organisation: string | null;
  role: Role;
  is_admin: boolean;
  created_at: string;
}

export interface AuthTables {
  users: UserRow;
  /** A refresh token of an earlier generation is void. */
  sessions: { id: string; user_id: string; generation: number; refreshed_at: string };
  sign_in_codes: {
    id: string;
    email: string;
    code_hash: string;
    client_address: string;
    asked_at: string;
    wrong_tries: Generated<number>;
    is_used: Generated<boolean>;
  };
  secrets: { name: string; value: string };
}
