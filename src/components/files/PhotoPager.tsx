import { useState } from 'react';
import { Animated, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePhotoGestures } from '../../hooks/files/usePhotoGestures';
import { useRemotePhoto } from '../../hooks/files/useRemotePhoto';
import type { Size } from '../../utils/files/zoom';

type FullPhotoProps = { path: string; onLoad: (size: Size) => void };

/** Shows the thumbnail until the full photo has been downloaded. */
function FullPhoto({ path, onLoad }: FullPhotoProps): React.JSX.Element | null {
  const thumbnailQuery = useRemotePhoto(path, 'thumbnail');
  const fullQuery = useRemotePhoto(path, 'full');
  const file = fullQuery.data ?? thumbnailQuery.data;
  if (!file) {
    return null;
  }

  return (
    <Image
      source={{ uri: file.uri }}
      resizeMode="contain"
      // Android otherwise decodes a local file at the view's size, which is blurred when zoomed.
      resizeMethod="scale"
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.source)}
      style={styles.fill}
    />
  );
}

type PhotoPagerProps = {
  paths: string[];
  pageIndex: number;
  onSwipe: (pageOffset: number) => void;
};

/** One window-sized page per photo. Only the current photo and its neighbours are loaded. */
export function PhotoPager({ paths, pageIndex, onSwipe }: PhotoPagerProps): React.JSX.Element {
  const viewport = useWindowDimensions();
  const [photoSizes, setPhotoSizes] = useState<Record<number, Size>>({});
  const bounds = { viewport, photo: photoSizes[pageIndex] ?? viewport };
  const { gesture, pagerStyle, zoomStyle } = usePhotoGestures({ pageIndex, bounds, onSwipe });

  function savePhotoSize(index: number, size: Size): void {
    setPhotoSizes(sizes => (sizes[index] ? sizes : { ...sizes, [index]: size }));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={styles.page}>
        <Animated.View style={[styles.row, { width: viewport.width * paths.length }, pagerStyle]}>
          {paths.map((path, index) => (
            <View key={path} style={styles.page}>
              <Animated.View style={[styles.fill, zoomStyle]}>
                {Math.abs(index - pageIndex) <= 1 && (
                  <FullPhoto path={path} onLoad={size => savePhotoSize(index, size)} />
                )}
              </Animated.View>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row' },
});
