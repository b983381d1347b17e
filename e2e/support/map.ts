import { expect, type Page } from '@playwright/test';
import { signIn } from './app';
import { navigateInPage } from './routes';

export function getMap(page: Page) {
  return page.getByRole('img', { name: 'District map' });
}

export async function openTaxiForm(page: Page) {
  await signIn(page, 'tenant@example.com');
  await navigateInPage(page, '/requests/new/apartment/taxi');
}

/** Returns the page coordinates that are (`x`, `y`) dp from the centre of the full-screen map. */
export async function getPageOffset(page: Page, { x, y }) {
  const box = await getMap(page).boundingBox();
  return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
}

/** Taps the picker at `offset` from its centre, and returns the coordinates that it then shows. */
export async function tapMap(page: Page, offset) {
  const { x, y } = await getPageOffset(page, offset);
  await page.mouse.click(x, y);
  return readMarkedPoint(page);
}

export async function readMarkedPoint(page: Page) {
  const text = await page.getByText(/^Marked at/).innerText();
  const [lat, lon] = text.match(/[\d.]+/g).map(Number);
  return { lat, lon };
}

/** Waits until the tiles of `zoom` are drawn at their own size: 256 dp plus their overlap. */
export async function waitForZoom(page: Page, zoom: number) {
  const tile = getMap(page).locator(`img[src*="/${zoom}/"]`).first();
  await expect.poll(async () => (await tile.boundingBox())?.width).toBeCloseTo(256.4, 1);
}
