import { act, renderHookAsync } from '@testing-library/react-native';
import { panCamera } from '../../utils/map/mapCamera';
import { useMapCamera } from './useMapCamera';

const initialCamera = { center: { lat: 52.43, lon: 13.53 }, zoom: 17 };
const viewport = { width: 390, height: 600 };

it('does not render for a move within the visible tiles', async () => {
  const { result } = await renderHookAsync(() => useMapCamera(initialCamera, viewport));
  const firstResult = result.current;

  await act(async () => firstResult.moveCamera(camera => panCamera(camera, { x: 5, y: 0 })));

  expect(result.current).toBe(firstResult);
});

it('returns the next column after a move of one tile', async () => {
  const { result } = await renderHookAsync(() => useMapCamera(initialCamera, viewport));
  const { moveCamera, tileRange } = result.current;

  await act(async () => moveCamera(camera => panCamera(camera, { x: -256, y: 0 })));

  expect(result.current.tileRange.maxX).toBe(tileRange.maxX + 1);
});
