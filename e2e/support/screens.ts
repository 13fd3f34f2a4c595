import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From any tab, by a row's text. */
export async function openReport(page: Page, row: string | RegExp): Promise<void> {
  await openTab(page, 'Reports');
  await page.getByRole('link', { name: row }).click();
  await region(page, 'Summary').waitFor();
}

/** Makes a manager's decision on the report that is open. */
export async function decide(page: Page, action: string, comment = ''): Promise<void> {
  await button(page, action).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(comment);
  await sheet.getByRole('button').last().click();
  await sheet.waitFor({ state: 'hidden' });
}
