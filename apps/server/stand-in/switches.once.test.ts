import { expect, test } from 'vitest';
import { reportBody, testServer } from '../testing';
import { addSwitches, switchesSchema } from './switches';

async function standIn(switches: object) {
  const server = await testServer({ prepare: (app) => addSwitches(app, switchesSchema.parse({})) });
  const reporter = await server.signIn();
  await server.anyone.put('/stand-in', switches);
  return { server, reporter };
}

test('Told to fail, it fails only the paths and the number of requests that were named', async () => {
  const { reporter } = await standIn({ fail: true, path: '/reports', times: 2 });
  const statuses = [];
  for (const path of ['/reports', '/me', '/reports', '/reports'])
    statuses.push((await reporter.get(path)).status);

  expect(statuses).toEqual([503, 200, 503, 200]);
});

test('Told to answer 401, it refuses both tokens but still sends codes, until it is mended', async () => {
  const { server, reporter } = await standIn({ unauthorized: true });

  expect((await reporter.get('/me')).status).toBe(401);
  expect((await reporter.post('/auth/refresh', { refreshToken: reporter.refreshToken })).status).toBe(401);
  expect((await reporter.post('/auth/otp/request', { email: 'lan@example.org' })).status).toBe(200);
  await server.anyone.put('/stand-in', {});
  expect((await reporter.get('/me')).status).toBe(200);
});

test('Told to delay, it lets a later request overtake', async () => {
  const { reporter } = await standIn({ delayMs: 300, path: '/me' });
  const answered: string[] = [];
  await Promise.all(['/me', '/stand-in'].map((path) => reporter.get(path).then(() => answered.push(path))));

  expect(answered).toEqual(['/stand-in', '/me']);
});

test('Told to lose the reply, it stores the report and cuts the connection', async () => {
  const { server, reporter } = await standIn({ loseReply: true, times: 1 });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const body = reportBody();
  const headers = { authorization: `Bearer ${reporter.accessToken}`, 'content-type': 'application/json' };

  await expect(
    fetch(`${url}/reports/${body.id}`, { method: 'PUT', headers, body: JSON.stringify(body) }),
  ).rejects.toThrow();
  expect((await reporter.read(body.id)).status).toBe('submitted');
});
