import { describe, expect, test } from 'vitest';
import { isInOutbox } from '../src';
import { sha256Of } from './support/node-ports';
import { OFFLINE, ONLINE, onRoute, ROUTES, SLOW } from './support/virtual-http';
import { createWorld, worldWithReport } from './support/world';

describe('filing', () => {
  test('a report filed offline is queued, and reaches a manager with its photos on reconnect', async () => {
    const { newReporter, newManager, backend } = await createWorld();
    const [reporter, manager] = [await newReporter(), await newManager()];
    reporter.device.link = OFFLINE;
    const id = await reporter.file({}, [3000, 4000]);
    await reporter.sync();
    expect(reporter.report(id)).toMatchObject({
      status: 'queued',
      delivery: { state: 'saved', what: 'report' },
    });
    expect(reporter.snapshot.link).toBe('offline');

    reporter.device.link = ONLINE;
    await reporter.sync();
    await manager.sync();
    expect(reporter.snapshot.reports.filter(isInOutbox)).toEqual([]);
    expect(reporter.report(id).photos.map(({ uploadState }) => uploadState)).toEqual(['done', 'done']);
    expect(manager.report(id).statusEvents.map(({ to }) => to)).toEqual(['queued', 'submitted']);
    expect((await backend.storedPhotos()).map(sha256Of)).toEqual(
      manager.report(id).photos.map((photo) => photo.sha256),
    );
  });

  test('a double tap on Submit makes one version and one request', async () => {
    const { newReporter } = await createWorld();
    const reporter = await newReporter();
    const id = await reporter.file();
    const { updatedAt } = reporter.report(id);
    await Promise.all([reporter.edit(id, {}), reporter.edit(id, {})]);
    await reporter.sync();
    expect(reporter.report(id)).toMatchObject({ status: 'submitted', updatedAt });
    expect(reporter.sentTo(ROUTES.record)).toHaveLength(1);
  });

  test('a description of nine characters is refused, and nothing is saved', async () => {
    const reporter = await (await createWorld()).newReporter();
    await expect(reporter.file({ description: 'Mud, road' })).rejects.toThrow('description_too_short');
    expect(reporter.snapshot.reports).toEqual([]);
  });

  test('a sync with nothing new is one request, and leaves the list untouched', async () => {
    const { reporter } = await worldWithReport([3000]);
    await reporter.sync();
    const { reports } = reporter.snapshot;
    reporter.device.sent.length = 0;
    await reporter.sync();
    expect(reporter.device.sent.map(({ route }) => route)).toEqual([ROUTES.pull]);
    expect(reporter.snapshot.reports).toBe(reports);
  });

  test("a manager's decision reaches an open app with no event to prompt it", async () => {
    const { reporter, manager, id, clock } = await worldWithReport();
    await manager.decide(id, 'verified', 'Seen on site.');
    await clock.until(() => reporter.report(id).status === 'verified', 30_000);
    expect(reporter.report(id).statusEvents.at(-1)?.comment).toBe('Seen on site.');
  });
});

describe('words before pictures', () => {
  test('all records go before any photo, most urgent first', async () => {
    const reporter = await (await createWorld()).newReporter();
    reporter.device.link = OFFLINE;
    const low = await reporter.file({ urgency: 'low' }, [3000]);
    const critical = await reporter.file({ urgency: 'critical' }, [3000]);
    const medium = await reporter.file({ urgency: 'medium' }, [3000]);
    await reporter.sync();

    reporter.device.link = ONLINE;
    reporter.device.sent.length = 0;
    await reporter.sync();
    const writes = reporter.device.sent.filter(({ request }) => request.method !== 'GET');
    expect(writes.map(({ route, request }) => [route, request.url.split('/')[4]])).toEqual(
      [ROUTES.record, ROUTES.photo].flatMap((route) => [critical, medium, low].map((id) => [route, id])),
    );
  });

  test('a new record does not wait for the piece that is under way', async () => {
    const { newReporter, clock } = await createWorld();
    const reporter = await newReporter();
    reporter.device.link = onRoute(ROUTES.photo, { upMs: 14_000 });
    await reporter.file({}, [3000]);
    await clock.pass(1000);
    const urgent = await reporter.file({ urgency: 'critical' });
    await clock.pass(100);
    expect(reporter.report(urgent).status).toBe('submitted');
  });

  test('a manager sees the words while the reporter follows the photos', async () => {
    const { newReporter, newManager, clock } = await createWorld();
    const reporter = await newReporter();
    reporter.device.link = SLOW;
    const id = await reporter.file({}, [40_000, 100_000, 40_000]);
    await clock.until(() => (reporter.report(id).photos[1]?.sentBytes ?? 0) > 0);

    const { delivery, photos } = reporter.report(id);
    expect(photos.map(({ uploadState }) => uploadState)).toEqual(['done', 'uploading', 'pending']);
    const sentBytes = 40_000 + (photos[1]?.sentBytes ?? 0);
    expect(delivery).toEqual({
      state: 'photos',
      photoNumber: 2,
      photoCount: 3,
      sentBytes,
      totalBytes: 180_000,
      nextTryAt: null,
    });
    expect((await newManager()).report(id)).toMatchObject({
      status: 'queued',
      delivery: { state: 'delivered' },
    });
  });
});

describe('weather', () => {
  const weather = {
    observedAt: '2026-09-08T07:00:00.000Z',
    description: 'Heavy rain',
    tempC: 21,
    rain1hMm: 14,
  };
  const answer = { text: JSON.stringify(weather) };

  test('weather that comes after the record is added without an edit', async () => {
    const { newReporter, clock, backend } = await createWorld();
    const reporter = await newReporter();
    reporter.device.link = onRoute(ROUTES.weather, { answer, upMs: 4900 });
    const id = await reporter.file();
    await clock.pass(100);
    const { status, updatedAt } = await backend.report(id);
    expect(status).toBe('submitted');

    await reporter.sync();
    expect(await backend.report(id)).toMatchObject({ weather, updatedAt });
    expect(reporter.report(id)).toMatchObject({ weather, delivery: { state: 'delivered' } });
  });

  test('weather that takes over 5 s stays empty, and is not asked for again', async () => {
    const { newReporter, backend } = await createWorld();
    const reporter = await newReporter();
    reporter.device.link = onRoute(ROUTES.weather, { answer, upMs: 5001 });
    const id = await reporter.file();
    await reporter.sync();
    await reporter.edit(id, { urgency: 'low' });
    await reporter.sync();
    expect(await backend.report(id)).toMatchObject({ status: 'submitted', weather: null });
    expect(reporter.sentTo(ROUTES.weather)).toHaveLength(1);
  });
});
