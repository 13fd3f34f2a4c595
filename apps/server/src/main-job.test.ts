import { reportSchema } from '@landslide/domain';
import { expect, test } from 'vitest';
import { makePhoto, testServer } from '../testing';

test('A reporter signs in and files with a photo, a manager verifies, and the reporter sees it', async () => {
  const server = await testServer();
  const email = 'lan@example.org';
  await server.anyone.post('/auth/otp/request', { email });
  const { body: signedIn } = await server.anyone.post('/auth/otp/verify', {
    email,
    code: server.codeFor(email),
  });
  const reporter = server.withToken(signedIn.accessToken);
  const manager = await server.signIn('manager');
  const { file, listed } = await makePhoto();

  const { id, status } = await reporter.file({ photos: [listed] });
  expect(status).toBe('queued');
  expect((await reporter.upload(id, listed.id, file.subarray(0, 100), 0)).body).toEqual({ received: 100 });
  const { body: stored } = await reporter.upload(id, listed.id, file.subarray(100), 100);
  expect((await manager.get(stored.remoteUrl)).bytes).toEqual(file);
  expect((await manager.get(`${stored.remoteUrl}/thumbnail`)).headers['content-type']).toBe('image/jpeg');

  const { body: before } = await reporter.get('/reports');
  await manager.decide(id, 'verified', { comment: 'Seen on site.' });
  const { body: after } = await reporter.get(`/reports?since=${before.cursor}`);

  expect(reportSchema.parse(after.reports[0]).statusEvents).toMatchObject([
    { from: 'draft', to: 'queued', byName: 'lan' },
    { from: 'queued', to: 'submitted', byName: 'lan' },
    { from: 'submitted', to: 'verified', byName: manager.user.displayName, comment: 'Seen on site.' },
  ]);
  expect((await server.anyone.get('/openapi.json')).body.paths).toHaveProperty(['/reports/{id}', 'put']);
});
