import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../common';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { RemoteThumbnail } from './Thumbnail';

type PhotoStripProps = {
  /** The photos' download routes, relative to the API. */
  paths: string[];
};

/** The thumbnails of a record's photos. Pressing one opens the viewer. */
export function PhotoStrip({ paths }: PhotoStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const [openPath, setOpenPath] = useState<string | null>(null);

  return (
    <View>
      <PhotoGrid>
        {paths.map((path, index) => (
          <Touchable
            key={path}
            aria-label={t('photos.open', { position: index + 1, total: paths.length })}
            onPress={() => setOpenPath(path)}
          >
            <RemoteThumbnail path={path} />
          </Touchable>
        ))}
      </PhotoGrid>
      {openPath !== null && (
        <PhotoViewer
          paths={paths}
          currentPath={openPath}
          onChange={setOpenPath}
          onDismiss={() => setOpenPath(null)}
        />
      )}
    </View>
  );
}
