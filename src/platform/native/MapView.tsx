// On Android react-native-maps needs a Google Maps key, so only MapView.ios.tsx imports it.
export { TileMapView as MapView } from '../../components/map/TileMapView';
