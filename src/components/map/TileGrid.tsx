import { Image, StyleSheet } from 'react-native';
import { useThemedTileUri } from '../../hooks/map/useThemedTileUri';
import type { Offset, TileRange } from '../../types/map';
import { TILE_SIZE } from '../../utils/map/mapProjection';
import { listTiles } from '../../utils/map/mapTiles';

// Tiles overlap by about one pixel of a phone: at a fractional zoom, their edges would leave a seam.
const IMAGE_SIZE = TILE_SIZE + 0.4;

type TileGridProps = {
  range: TileRange;
  /** The projected offset, at the range's zoom level, of the parent's top left corner. */
  origin: Offset;
};

export function TileGrid({ range, origin }: TileGridProps): React.JSX.Element[] {
  const tileUri = useThemedTileUri();
  return listTiles(range).map(({ x, y }) => (
    <Image
      key={`${x}/${y}`}
      source={{ uri: `${tileUri}/${range.zoom}/${x}/${y}.png` }}
      fadeDuration={0}
      style={[
        styles.tile,
        // A fractional offset would blur the image.
        { left: x * TILE_SIZE - Math.round(origin.x), top: y * TILE_SIZE - Math.round(origin.y) },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: IMAGE_SIZE, height: IMAGE_SIZE },
});
