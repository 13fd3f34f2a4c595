import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../testing';
import { smtpMailer } from './smtp';

async function startRelay() {
  const received: { to: string[]; message: string }[] = [];
  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => relay.close(resolve)));
  return { received, url: `smtp://agency:p%40ss%2Fword@127.0.0.1:${listener.address().port}` };
}

const email = 'lan@example.org';

test('A code mailed through a real SMTP server signs its reader in', async () => {
  const { received, url } = await startRelay();
  const { anyone } = await testServer({ mailer: smtpMailer(url, 'Agency <codes@example.org>') });
  await anyone.post('/auth/otp/request', { email });

  expect(received).toEqual([
    { to: [email], message: expect.stringContaining('From: Agency <codes@example.org>') },
  ]);
  const code = /^Subject: (\d{6})/m.exec(received[0].message)?.[1];
  expect((await anyone.post('/auth/otp/verify', { email, code })).status).toBe(200);
});

test.each([
  ['refuses the password', (url: string) => url.replace('word', 'wrong')],
  ['lacks the encryption that is required', (url: string) => `${url}?requireTLS=true`],
])('When the relay %s, nothing is sent and the person is told', async (_case, alter) => {
  const { received, url } = await startRelay();
  const { anyone } = await testServer({ mailer: smtpMailer(alter(url), 'codes@example.org') });

  expect(await anyone.post('/auth/otp/request', { email })).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
  expect(received).toEqual([]);
});
