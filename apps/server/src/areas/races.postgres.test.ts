import { expect, test } from 'vitest';
import { later, testServer } from '../../testing';
import { area, collection, FIELDS, PROVINCES, square } from '../../testing/boundaries';
import { copyReport } from '../../testing/copy-report';

test('A report that commits after re-assignment has finished still gets its area', async () => {
  const server = await testServer();
  const admin = await server.signIn('admin');
  const { id } = await admin.file({ lat: 0, lng: 0 });

  await server.db.transaction().execute(async (slow) => {
    await copyReport(slow, id, [{ lat: 22.5, lng: 104.5 }]);
    await admin.file();
    expect((await admin.put(`/areas/1${FIELDS}`, PROVINCES)).body.progress).toBeNull();
    await server.context.jobs.run('assign-areas');
  });
  await server.context.jobs.run('assign-areas');
  expect((await admin.get('/reports/summary')).body.byArea).toEqual({ '02': 1, '03': 1 });
});

test('Uploads, filing and moves on two processes at once leave every report in its right area', async () => {
  const first = await testServer();
  const second = await testServer({ db: first.db });
  const admins = [await first.signIn('admin'), await second.signIn('admin')];
  const halves = (round: number) =>
    collection(area(`w${round}`, 'West', square(103, 22)), area(`e${round}`, 'East', square(104, 22)));

  for (let round = 0; round < 4; round++) {
    const moves = Array.from({ length: 12 }, async (_, index) => {
      const admin = admins[index % 2]!;
      const { id } = await admin.file();
      await admin.file({ id, lng: 104.5, updatedAt: later(1) });
    });
    const upload = admins[round % 2]!.put(`/areas/1${FIELDS}`, halves(round));
    await Promise.all([...moves, upload, second.context.jobs.run('assign-areas')]);
  }
  await first.context.jobs.run('assign-areas');
  expect((await admins[0]!.get('/reports/summary')).body.byArea).toEqual({ e3: 48 });
});
