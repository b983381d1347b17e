import { focusManager } from '@tanstack/react-query';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { createFakeMapPlatform } from '../../../test/fakes/mapPlatform';
import { emitPosition } from '../../../test/support/map';
import { createWrapper } from '../../../test/support/providers';
import { useLocationWatch } from './useLocationWatch';

const point = { lat: 52.431, lon: 13.532 };

async function renderWatch({ isEnabled = true, promptResult = 'granted' } = {}) {
  const platform = createFakeMapPlatform();
  platform.geolocation.promptResult = promptResult;
  const onPosition = jest.fn();
  const hook = await renderHookAsync(useLocationWatch, {
    initialProps: { isEnabled, onPosition },
    wrapper: createWrapper(platform),
  });
  return { ...hook, platform, onPosition };
}

function setForeground(isForeground) {
  return act(async () => focusManager.setFocused(isForeground));
}

it('requests no permission while it is disabled', async () => {
  const { platform } = await renderWatch({ isEnabled: false });

  expect(platform.geolocation.permissionRequestCount).toBe(0);
});

it('reports positions once the permission is granted', async () => {
  const { platform, onPosition } = await renderWatch();

  await emitPosition(platform, point);

  expect(onPosition).toHaveBeenCalledWith(point);
});

it('stops when it is disabled', async () => {
  const { platform, onPosition, rerenderAsync } = await renderWatch();
  await emitPosition(platform, point);

  await rerenderAsync({ isEnabled: false, onPosition });

  expect(platform.geolocation.watchCount).toBe(0);
});

it('stops in the background', async () => {
  const { platform } = await renderWatch();
  await emitPosition(platform, point);

  await setForeground(false);

  expect(platform.geolocation.watchCount).toBe(0);
});

it('starts without another prompt after the user allows it in the system settings', async () => {
  const { platform, result } = await renderWatch({ promptResult: 'blocked' });
  await waitFor(() => expect(result.current).toBe('blocked'));

  await setForeground(false);
  platform.geolocation.permission = 'granted';
  await setForeground(true);

  await waitFor(() => expect(platform.geolocation.watchCount).toBe(1));
  expect(platform.geolocation.permissionRequestCount).toBe(1);
});

it.each(['denied', 'blocked', 'disabled'])(
  'returns "%s" and does not watch',
  async promptResult => {
    const { platform, result } = await renderWatch({ promptResult });

    await waitFor(() => expect(result.current).toBe(promptResult));
    expect(platform.geolocation.watchCount).toBe(0);
  },
);

it('returns "unavailable" from an error until the next position', async () => {
  const { platform, result } = await renderWatch();
  await emitPosition(platform, null);
  await waitFor(() => expect(result.current).toBe('unavailable'));

  await emitPosition(platform, point);

  expect(result.current).toBeNull();
});
