import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import type { Mailer } from './mailer';

/** Short enough that a phone hears of a dead relay before its own 15 s run out. */
const TIMEOUT_MS = 10_000;

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const defaults = {
    // Sign-in codes never cross a network in the clear unless the address itself says so.
    [isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [option, value] of Object.entries(defaults))
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));

  const transport = createTransport(url.href);
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
