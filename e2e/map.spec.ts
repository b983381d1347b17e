import { expect, test } from '@playwright/test';
import { clickButton } from './support/app';
import {
  getMap,
  getPageOffset,
  openTaxiForm,
  readMarkedPoint,
  tapMap,
  waitForZoom,
} from './support/map';

// The map opens on 52.43, 13.53 at zoom 16, where 100 dp are 0.001308° north and 0.002146° east.

/** Matches within about five metres. */
function matchPoint(lat, lon) {
  return { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) };
}

/** Moves each finger from its `start` to its `end`, rests so that the map does not fling, and lifts. */
async function moveFingers(page, fingers) {
  const session = await page.context().newCDPSession(page);
  const center = await getPageOffset(page, { x: 0, y: 0 });
  for (let step = 0; step <= 40; step++) {
    const progress = Math.min(step / 30, 1);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ start, end }) => ({
        x: center.x + start.x + (end.x - start.x) * progress,
        // Chromium discards a move to the same position.
        y: center.y + start.y + (end.y - start.y) * progress + step / 100,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Taps where the north-west corner of a tile is drawn. */
async function tapTileCorner(page, tilePath) {
  const { x, y } = await getMap(page).locator(`img[src$="/${tilePath}.png"]`).boundingBox();
  await page.mouse.click(x, y);
  return readMarkedPoint(page);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openTaxiForm(page);
  await clickButton(page, 'Pickup: choose on map');
  await waitForZoom(page, 16);
});

test('a tap marks the point under the finger', async ({ page }) => {
  const point = await tapMap(page, { x: 100, y: -200 });

  expect(point).toEqual(matchPoint(52.43 + 2 * 0.001308, 13.53 + 0.002146));
});

test('a tap after a drag and a zoom marks the point under the finger', async ({ page }) => {
  const tile = getMap(page).locator('img[src*="/16/35231/"]').first();
  const startX = (await tile.boundingBox()).x;
  await moveFingers(page, [{ start: { x: 0, y: 0 }, end: { x: -120, y: 0 } }]);
  // The map follows the finger only once it has left the touch slop.
  const dragDistance = startX - (await tile.boundingBox()).x;
  await clickButton(page, 'Zoom in');
  await waitForZoom(page, 17);

  const point = await tapMap(page, { x: 0, y: -200 });

  expect(dragDistance).toBeGreaterThanOrEqual(100);
  expect(point).toEqual(matchPoint(52.43 + 0.001308, 13.53 + (dragDistance / 100) * 0.002146));
});

test('a double tap zooms in around the tapped point', async ({ page }) => {
  const { x, y } = await getPageOffset(page, { x: -100, y: 100 });

  await page.mouse.dblclick(x, y);
  await waitForZoom(page, 17);

  const point = await tapMap(page, { x: 100, y: 100 });
  expect(point).toEqual(matchPoint(52.43 - 0.001308, 13.53));
});

test('tiles stay aligned with their coordinates after a pinch', async ({ page }) => {
  await moveFingers(page, [
    { start: { x: -50, y: 0 }, end: { x: -120, y: 0 } },
    { start: { x: 50, y: 0 }, end: { x: 120, y: 0 } },
  ]);

  const point = await tapTileCorner(page, '17/70462/43040');

  expect(point).toEqual(matchPoint(52.429222, 13.529663));
});

test('"Use my location" marks the position of the device', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.4327, longitude: 13.5352 });

  await clickButton(page, 'Use my location');

  expect(await readMarkedPoint(page)).toEqual({ lat: 52.4327, lon: 13.5352 });
});
