import { madeFeedKeySchema } from '@landslide/domain';
import { expect, test } from 'vitest';
import { NOW } from '../../../testing';
import { feedServer } from '../../../testing/feeds';

const basic = (password: string) => ({ authorization: `Basic ${btoa(`anyone:${password}`)}` });

test('A key is shown once, and is then neither listed, stored nor logged', async () => {
  const { admin, anyone, db, logs } = await feedServer();
  const made = await admin.post('/feed-keys', { name: ' Viện Địa chất ', photos: true });
  const { id, key } = madeFeedKeySchema.parse(made.body);
  await anyone.get(`/feeds/changes?api_key=${key}`);
  await anyone.get(`/ogc/collections/reports/items?api_key=${key}&limit=none`);

  const listed = await admin.get('/feed-keys');
  expect(listed.body).toContainEqual({
    id,
    name: 'Viện Địa chất',
    photos: true,
    ending: key.slice(-4),
    createdAt: NOW,
  });
  const stored = await db.selectFrom('feed_keys').selectAll().execute();
  expect(listed.text + JSON.stringify(stored) + logs.join()).not.toContain(key.slice(4, -4));
});

test('A key works as a Bearer token, a Basic password or a parameter, until it is revoked', async () => {
  const { admin, anyone, feed, key } = await feedServer();
  const statuses = async () =>
    [
      await feed.get('/ogc'),
      await anyone.get('/exports/reports.csv', basic(key)),
      await anyone.get(`/feeds/changes?api_key=${key}`),
    ].map(({ status }) => status);
  expect(await statuses()).toEqual([200, 200, 200]);
  expect((await anyone.get('/ogc', basic(`${key}0`))).status).toBe(401);

  const [{ id }] = (await admin.get('/feed-keys')).body;
  expect((await admin.delete(`/feed-keys/${id}`)).status).toBe(204);

  expect(await statuses()).toEqual([401, 401, 401]);
  expect((await admin.get('/feed-keys')).body).toEqual([]);
  expect((await admin.delete(`/feed-keys/${id}`)).status).toBe(404);
});

test('A key needs a name', async () => {
  const { admin } = await feedServer();

  expect(await admin.post('/feed-keys', { name: ' ' })).toMatchObject({
    status: 422,
    body: { fields: { name: expect.any(String) } },
  });
});
