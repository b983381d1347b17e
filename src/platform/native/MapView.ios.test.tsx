import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import NativeMapView, { LocalTile } from 'react-native-maps';
import { createWrapper } from '../../../test/support/providers';
import tileset from '../../assets/map/tileset.json';
import { MapView } from './MapView.ios';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  },
  LocalTile: () => null,
}));

async function renderNativeMap(onPress) {
  const wrapper = createWrapper({ tileDirectoryUri: 'file:///Quadra.app/tiles' });
  await renderAsync(<MapView markers={[]} onPress={onPress} />, { wrapper });
  const layout = { width: 390, height: 600 };
  await fireEventAsync(screen.root, 'layout', { nativeEvent: { layout } });
  return screen.UNSAFE_getByType(NativeMapView);
}

it('gives LocalTile a file system path', async () => {
  const nativeMap = await renderNativeMap();

  const { pathTemplate } = nativeMap.findByType(LocalTile).props;
  expect(pathTemplate).toBe('/Quadra.app/tiles/light/{z}/{x}/{y}.png');
});

it('maps a pressed coordinate to a point', async () => {
  const onPress = jest.fn();
  const { props } = await renderNativeMap(onPress);

  props.onPress({ nativeEvent: { coordinate: { latitude: 52.43, longitude: 13.53 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 52.43, lon: 13.53 });
});

it('returns to the tiles after a gesture that left them', async () => {
  const { props, instance } = await renderNativeMap();

  props.onRegionChangeComplete({ ...props.initialRegion, latitude: tileset.bounds.north + 1 });

  const [region] = instance.animateToRegion.mock.lastCall;
  expect(region.latitude).toBeLessThan(tileset.bounds.north);
});

it('does not correct a region inside the tiles', async () => {
  const { props, instance } = await renderNativeMap();

  props.onRegionChangeComplete(props.initialRegion);

  expect(instance.animateToRegion).not.toHaveBeenCalled();
});
