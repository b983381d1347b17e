import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';
import { useLocalFileUri } from '../../hooks/files/useLocalFileUri';
import { useRemotePhoto } from '../../hooks/photos/useRemotePhoto';
import type { LocalFile } from '../../platform/types';
import { Icon } from '../common';

type ThumbnailProps = { uri: string | undefined; hasError: boolean };

/** A square as wide as its parent. Decorative: the surrounding control carries the label. */
function Thumbnail({ uri, hasError }: ThumbnailProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={hasError ? ImageOff : ImageIcon} color="mutedText" size={24} />
      {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Shows a picked or a persisted photo. */
export function LocalThumbnail({ photo }: { photo: LocalFile }): React.JSX.Element {
  const uriQuery = useLocalFileUri(photo);
  return <Thumbnail uri={uriQuery.data} hasError={uriQuery.isError} />;
}

/** `path` is the photo's download route, relative to the API. */
export function RemoteThumbnail({ path }: { path: string }): React.JSX.Element {
  const photoQuery = useRemotePhoto(path, 'thumbnail');
  return <Thumbnail uri={photoQuery.data?.uri} hasError={photoQuery.isError} />;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.neutralBackground,
  },
}));
