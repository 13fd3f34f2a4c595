import type { Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Presses a button of the topmost sheet or question. */
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

/** Presses the button that closes the last open sheet or question, and waits for that. */
export async function finish(page: Page, name: string): Promise<void> {
  await answer(page, name);
  await page.getByRole('dialog').first().waitFor({ state: 'hidden' });
}
