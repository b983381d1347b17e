import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../config/theme';
import type { Viewport } from '../../types/map';

type MapFrameProps = { children: (viewport: Viewport) => ReactNode };

/** Fills its parent, and renders `children` once its size is known. */
export function MapFrame({ children }: MapFrameProps): React.JSX.Element {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Viewport>({ width: 0, height: 0 });
  return (
    <View style={styles.frame} onLayout={event => setViewport(event.nativeEvent.layout)}>
      {viewport.width > 0 && viewport.height > 0 && children(viewport)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground },
}));
