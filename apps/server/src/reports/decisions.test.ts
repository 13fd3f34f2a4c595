import { randomUUID } from 'node:crypto';
import { STATUSES } from '@landslide/domain';
import { expect, test } from 'vitest';
import { later, makePhoto, NOW, testServer } from '../../testing';

async function twoPeople() {
  const server = await testServer();
  const [owner, manager] = [await server.signIn(), await server.signIn('manager')];
  const move = (id: string, decision: object) => manager.post(`/reports/${id}/status`, decision);
  return { server, owner, manager, move };
}

test('A manager can make exactly the legal moves', async () => {
  const { owner, manager, move } = await twoPeople();
  const photos = [(await makePhoto()).listed];
  const comment = 'Because.';
  const made = [];

  for (const from of ['queued', 'submitted', 'verified', 'rejected', 'resolved']) {
    for (const to of STATUSES) {
      const { id, status } = await owner.file(from === 'queued' ? { photos } : {});
      if (status !== from) await manager.decide(id, from, { comment });
      const reply = await move(id, { to, comment });
      if (reply.status === 200) made.push(`${from} > ${reply.body.status}`);
      else
        expect(reply).toMatchObject({
          status: 422,
          body: { code: 'illegal_move', report: { status: from } },
        });
    }
  }
  expect(made).toEqual([
    'queued > submitted',
    'submitted > verified',
    'submitted > rejected',
    'submitted > resolved',
    'verified > resolved',
  ]);
});

test('Rejecting needs a reason, which the owner then reads in the history', async () => {
  const { owner, manager, move } = await twoPeople();
  const { id } = await owner.file();

  expect(await move(id, { to: 'rejected', comment: ' \n' })).toMatchObject({
    status: 422,
    body: { fields: { comment: 'Give a reason.' } },
  });
  await move(id, { to: 'rejected', comment: 'A quarry, not a slide.' });
  expect((await owner.read(id)).statusEvents.at(-1)).toMatchObject({
    comment: 'A quarry, not a slide.',
    byUserId: manager.user.id,
  });
});

test('A report whose photos never came can be moved on with a reason, and still takes them later', async () => {
  const { owner, manager, move } = await twoPeople();
  const { file, listed } = await makePhoto();
  const { id } = await owner.file({ photos: [listed] });

  expect((await move(id, { to: 'submitted' })).status).toBe(422);
  await manager.decide(id, 'submitted', { comment: 'The phone was lost.' });
  const { statusEvents } = await manager.decide(id, 'verified');
  await owner.upload(id, listed.id, file);
  expect(await owner.read(id)).toMatchObject({
    status: 'verified',
    statusEvents,
    photos: [{ uploadState: 'done' }],
  });
});

test('A decision sent twenty times at once, and again after a later one, writes one event', async () => {
  const { owner, manager, move } = await twoPeople();
  const { id } = await owner.file();
  const decision = { id: randomUUID(), to: 'verified' };

  const replies = await Promise.all(Array.from({ length: 20 }, () => move(id, decision)));
  await manager.decide(id, 'resolved');
  replies.push(await move(id, decision));

  expect(replies.map(({ status }) => status)).toEqual(Array(21).fill(200));
  expect((await owner.read(id)).statusEvents.map(({ to }) => to)).toEqual([
    'queued',
    'submitted',
    'verified',
    'resolved',
  ]);
});

test('Of two opposite decisions at once, one stands', async () => {
  const { owner, move } = await twoPeople();
  const { id } = await owner.file();
  const replies = await Promise.all(
    ['verified', 'rejected'].map((to) => move(id, { to, comment: 'Because.' })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('A decision on a version that the owner has since edited is refused with the new one', async () => {
  const { owner, move } = await twoPeople();
  const { id } = await owner.file();
  const report = await owner.file({ id, updatedAt: later(1000), urgency: 'low' });

  expect(await move(id, { to: 'verified', seenUpdatedAt: NOW })).toMatchObject({
    status: 409,
    body: { code: 'stale_decision', report },
  });
  expect((await move(id, { to: 'verified', seenUpdatedAt: '2026-09-08T14:30:01+07:00' })).status).toBe(200);
});

test('Only a verify confirms a report', async () => {
  const { server, owner, manager } = await twoPeople();
  const [verified, resolved] = [await owner.file(), await owner.file()];
  await manager.decide(verified.id, 'verified');
  for (const { id } of [verified, resolved]) await manager.decide(id, 'resolved');

  const confirmed = server.db.selectFrom('reports').select('id').where('confirmed_at', 'is not', null);
  expect(await confirmed.execute()).toEqual([{ id: verified.id }]);
});
