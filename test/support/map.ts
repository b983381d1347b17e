import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './renderApp';

/** Taps the open full-screen map at `point`. */
export async function tapMap(point) {
  await fireEventAsync.press(await screen.findByRole('img', { name: 'District map' }), { point });
}

/** Opens the picker of the location field that has `label`, taps `point`, and confirms. */
export async function pickPoint(label, point) {
  await pressButton(new RegExp(`^${label}: (choose|change) on map$`));
  await tapMap(point);
  await pressButton('Confirm place');
}

/** Waits until the app watches the position, and then reports `point`. */
export async function emitPosition({ geolocation }, point) {
  await waitFor(() => expect(geolocation.watchCount).toBe(1));
  await geolocation.emit(point);
}
