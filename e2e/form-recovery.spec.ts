import { SITE } from './support/device';
import {
  chooseType,
  descriptionField,
  fillReport,
  formButton,
  keptPhotos,
  openReportForm,
  pickPhotos,
  smallPhotos,
  submitAndRead,
  tapAnswers,
} from './support/report-form';
import { expect, test } from './support/test';

test('a reload with the camera open brings the whole form back', async ({ page, context, signIn }) => {
  const reporter = await signIn('reporter');
  await openReportForm(page);
  await fillReport(page, { type: 'crack', urgency: 'High', description: 'A crack behind the school' });
  await tapAnswers(page, 'crack', { crack_width: 'hand' });
  await page.getByLabel('Place name').fill('Tả Van');
  await page.getByLabel('People affected').fill('12');
  await formButton(page, 'Camera').click();
  await formButton(page, 'Take photo').click();
  await expect.poll(() => page.evaluate(storedRecords)).toContain('"source":"camera"');
  await expect(page).toHaveURL(/draft=/);

  await context.setGeolocation({ ...SITE, latitude: 22.5 });
  await page.reload();

  await expect(page.getByText('Your work is as you left it')).toBeVisible();
  await expect(keptPhotos(page)).toHaveCount(1);
  expect(await submitAndRead(page, reporter)).toMatchObject({
    type: 'crack',
    urgency: 'high',
    description: 'A crack behind the school',
    observations: { crack_width: 'hand' },
    placeName: 'Tả Van',
    peopleAffected: 12,
    lat: SITE.latitude,
    photos: [{ uploadState: 'done' }],
  });
});

test('no way of leaving the form loses typed text, and a draft can be finished later', async ({
  page,
  signIn,
}) => {
  const reporter = await signIn('reporter');
  await openReportForm(page);
  await page.getByText(/^GPS, accurate to/).waitFor();
  await formButton(page, 'Close').click();

  await openReportForm(page);
  await descriptionField(page).fill('Half');
  await formButton(page, 'Close').click();
  await formButton(page, 'Keep editing').click();
  await descriptionField(page).fill('Half a thought');
  await page.goBack();

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(descriptionField(page)).toHaveValue('Half a thought');
  await pickPhotos(page, await smallPhotos(1));
  await expect(page.getByText('A library photo may have been taken elsewhere')).toBeVisible();
  await formButton(page, 'Save draft').click();
  await expect(page.getByText('Draft saved on this device')).toBeVisible();
  expect((await reporter.get('/reports')).body.reports).toEqual([]);

  await page.goto('/app/reports');
  await page.getByRole('link', { name: /Half a thought/ }).click();
  await chooseType(page, 'erosion');
  expect(await submitAndRead(page, reporter)).toMatchObject({
    description: 'Half a thought',
    photos: [{ source: 'library' }],
  });
});

test('a save that fails is shown, loses nothing, and can be tried again', async ({ page, signIn }) => {
  const reporter = await signIn('reporter');
  await openReportForm(page);
  const disk = await page.evaluateHandle(() => {
    const state = { full: true };
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...entry) {
      if (state.full) throw new DOMException('The disk is full.', 'QuotaExceededError');
      return put.apply(this, entry);
    };
    return state;
  });
  await fillReport(page, { description: 'Written on a full disk' });
  await expect(page.getByText('This form is not being backed up')).toBeVisible();
  await pickPhotos(page, await smallPhotos(1));
  await expect(page.getByText('A photo could not be stored')).toBeVisible();
  await formButton(page, 'Submit').click();
  await expect(page.getByText(/^Not saved\./)).toBeInViewport();

  await disk.evaluate((state) => (state.full = false));
  expect(await submitAndRead(page, reporter)).toMatchObject({
    description: 'Written on a full disk',
    photos: [],
  });
});

/** Runs in the page. */
function storedRecords() {
  return new Promise<string>((resolve) => {
    const opening = indexedDB.open('landslide-records');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('entries').objectStore('entries').getAll();
      reading.onsuccess = () => resolve(reading.result.join());
    };
  });
}
