import { renderAsync, screen } from '@testing-library/react-native';
import { createFakeMapPlatform } from '../../../test/fakes/mapPlatform';
import { createWrapper } from '../../../test/support/providers';
import { pressButton } from '../../../test/support/renderApp';
import { MapCard } from './MapCard';

function renderCard(point) {
  return renderAsync(<MapCard markers={[{ point, label: 'Driver', tone: 'info' }]} />, {
    wrapper: createWrapper(createFakeMapPlatform()),
  });
}

it('opens a full-screen map with its markers', async () => {
  await renderCard({ lat: 52.43, lon: 13.53 });

  await pressButton('Open the map: Driver');

  expect(await screen.findByText('Driver at 52.43, 13.53')).toBeOnTheScreen();
});

it('names a marker that is outside the district', async () => {
  await renderCard({ lat: 48.85, lon: 2.35 });

  expect(screen.getByText('Driver is outside the district map.')).toBeOnTheScreen();
});
