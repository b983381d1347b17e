import { expect, test, type Page } from '@playwright/test';
import { clickButton } from './support/app';
import { openReportWithPhotos } from './support/photos';

function getFirstPhoto(page: Page) {
  return page.getByRole('dialog').locator('img').first();
}

async function dragLeft(page: Page) {
  await page.mouse.move(330, 420);
  await page.mouse.down();
  await page.mouse.move(130, 420, { steps: 5 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openReportWithPhotos(page, ['brokenStreetLamp', 'pothole']);
  await clickButton(page, 'Open photo 1 of 2');
  await expect(getFirstPhoto(page)).toBeAttached();
});

test('a swipe shows the next photo', async ({ page }) => {
  await dragLeft(page);

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});

test('a drag after a double tap moves the zoomed photo', async ({ page }) => {
  const getPhotoBox = () => getFirstPhoto(page).boundingBox();
  await page.mouse.dblclick(195, 422, { delay: 30 });
  await expect.poll(async () => (await getPhotoBox()).width).toBe(390 * 2.5);
  const { x: initialX } = await getPhotoBox();

  await dragLeft(page);

  await expect.poll(async () => (await getPhotoBox()).x).toBeLessThan(initialX - 100);
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
});
