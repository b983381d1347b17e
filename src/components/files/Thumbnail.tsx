import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';
import { useLocalFileUri } from '../../hooks/files/useLocalFileUri';
import { useRemotePhoto } from '../../hooks/files/useRemotePhoto';
import type { LocalFile } from '../../types/files';
import { Icon } from '../common';

type ThumbnailProps = { uri: string | undefined; hasError: boolean; hasPlaceholder?: boolean };

/** A square as wide as its parent. Decorative: the surrounding control carries the label. */
function Thumbnail({ uri, hasError, hasPlaceholder = true }: ThumbnailProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, hasPlaceholder && styles.placeholder]}>
      {hasPlaceholder && (
        <Icon icon={hasError ? ImageOff : ImageIcon} color="mutedText" size={24} />
      )}
      {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Shows a picked or a persisted photo. */
export function LocalThumbnail({ photo }: { photo: LocalFile }): React.JSX.Element {
  const uriQuery = useLocalFileUri(photo);
  return <Thumbnail uri={uriQuery.data} hasError={uriQuery.isError} />;
}

type RemoteThumbnailProps = {
  /** The photo's download route, relative to the API. */
  path: string;
  /** False leaves the square transparent until the photo is downloaded. */
  hasPlaceholder?: boolean;
};

export function RemoteThumbnail({ path, hasPlaceholder }: RemoteThumbnailProps): React.JSX.Element {
  const photoQuery = useRemotePhoto(path, 'thumbnail');
  return (
    <Thumbnail
      uri={photoQuery.data?.uri}
      hasError={photoQuery.isError}
      hasPlaceholder={hasPlaceholder}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  placeholder: { backgroundColor: colors.neutralBackground },
}));
