import { tokensSchema, userSchema, type SignedIn, type Tokens } from '@landslide/domain';
import { z } from 'zod';
import { parseJson } from '../parse-json';
import type { Ports } from '../ports';
import type { Session } from '../snapshot';
import { openShelf } from '../storage/shelf';

const NAME = 'session';
const VAULT_LOCK = 'field|vault';

const sessionSchema = z.object({ format: z.literal(1), user: userSchema, expired: z.boolean() });
const secretSchema = tokensSchema.extend({
  format: z.literal(1),
  serverUrl: z.string(),
  email: z.string(),
  issuedAtMs: z.number(),
});
export type Secret = z.output<typeof secretSchema>;

/**
 * Who is signed in. The person is in the store and only the tokens are in the vault, so a locked vault
 * signs no one out, and tokens that outlive an uninstall sign no one in.
 */
export async function openSessions(ports: Ports) {
  const { serverUrl, vault, tabs, clock } = ports;
  const shelf = await openShelf(ports, '');
  const parse = (text: string | null) => parseJson(sessionSchema, text ?? '')?.value ?? null;

  async function read(): Promise<Session | null> {
    const stored = parse(await shelf.read(NAME)) ?? parse(await shelf.readCopy(NAME));
    return stored && { user: stored.user, expired: stored.expired };
  }

  async function write(session: Session | null): Promise<void> {
    const text = session && JSON.stringify({ format: 1, ...session });
    await shelf.writeCopy(NAME, text);
    await shelf.write(NAME, text);
    tabs.announce(shelf.keyOf(NAME));
  }

  async function readSecret(email: string): Promise<Secret | null> {
    const secret = parseJson(secretSchema, (await vault.read()) ?? '')?.value;
    return secret?.serverUrl === serverUrl && secret.email === email ? secret : null;
  }

  const toSecret = (email: string, { accessToken, refreshToken }: Tokens): Secret => ({
    format: 1,
    serverUrl,
    email,
    accessToken,
    refreshToken,
    issuedAtMs: clock.now(),
  });
  const writeSecret = (secret: Secret) => vault.write(JSON.stringify(secret));
  const locked = <Result>(work: () => Promise<Result>) => tabs.exclusively(VAULT_LOCK, work);

  return {
    key: shelf.keyOf(NAME),
    read,
    readSecret,
    toSecret,
    writeSecret,
    /** One sign-in, sign-out or refresh runs at a time, across tabs. */
    locked,
    /** Call it while `locked`. It leaves a session of someone else alone. */
    async amend(email: string, change: Partial<Session>): Promise<void> {
      const session = await read();
      if (session?.user.email === email) await write({ ...session, ...change });
    },
    begin: (signedIn: SignedIn) =>
      locked(async () => {
        await writeSecret(toSecret(signedIn.user.email, signedIn));
        await write({ user: signedIn.user, expired: false });
      }),
    /** Gives the tokens that it took out of the vault, so that the server can be told. */
    end: (email: string) =>
      locked(async () => {
        await write(null);
        const secret = await readSecret(email).catch(() => null);
        // The next start clears a vault that is locked now.
        await vault.clear().catch(() => undefined);
        return secret;
      }),
    clearStrayTokens: () =>
      locked(async () => {
        if (!(await read())) await vault.clear();
      }),
  };
}

export type Sessions = Awaited<ReturnType<typeof openSessions>>;
