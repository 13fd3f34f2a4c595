import type { Page } from '@playwright/test';
import { button } from './screens';

/** From Home. */
export async function openAdmin(page: Page, title: string): Promise<void> {
  await button(page, 'Settings').click();
  await button(page, /^Admin/).click();
  await button(page, new RegExp(`^${title} .`)).click();
  await page.getByRole('heading', { name: title }).waitFor();
}
