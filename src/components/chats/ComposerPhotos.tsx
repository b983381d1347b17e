import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { LocalFile } from '../../types/files';
import { EditablePhoto } from '../files/EditablePhoto';

type ComposerPhotosProps = { photos: LocalFile[]; onRemove: (photo: LocalFile) => void };

export function ComposerPhotos({ photos, onRemove }: ComposerPhotosProps): React.JSX.Element {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {photos.map((photo, index) => (
        <View key={photo.uri} style={styles.cell}>
          <EditablePhoto
            photo={photo}
            position={index + 1}
            percent={undefined}
            hasUploadError={false}
            isRemovable
            onRemove={() => onRemove(photo)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  cell: { width: 76 },
});
