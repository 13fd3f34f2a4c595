export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** What the console shows in place of the subject when there is no mail relay. */
  consoleLine?: string;
}

export interface Mailer {
  /** Resolves once the relay has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

export const consoleMailer: Mailer = {
  send({ to, subject, consoleLine }) {
    console.log(consoleLine ?? `Mail for ${to}: ${subject}`);
    return Promise.resolve();
  },
};
