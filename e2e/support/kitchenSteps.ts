import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

/** Presses the visible Print button, and returns the URL of the PDF that it opens. */
export async function printLabels(page: Page) {
  const [pdfPage, response] = await Promise.all([
    page.context().waitForEvent('page'),
    page
      .context()
      .waitForEvent('response', candidate =>
        candidate.url().includes('/labels/'),
      ),
    getButton(page, /Print \d+ labels/).click(),
  ]);
  expect(response.headers()['content-type']).toBe('application/pdf');
  await pdfPage.close();
  return response.url();
}
