import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePhotoPicker } from '../../hooks/files/usePhotoPicker';
import { usePhotoUploadStore } from '../../stores/photoUploadStore';
import type { LocalFile } from '../../types/files';
import { getErrorMessage } from '../../utils/errorMessages';
import { Field } from '../common';
import { EditablePhoto } from './EditablePhoto';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSourceButtons } from './PhotoSourceButtons';

type FormPhotoFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, LocalFile[]>;
};

/** The value is a list of photos on the phone. Whoever submits the form uploads them. */
export function FormPhotoField<Values extends FieldValues>({
  control,
  name,
}: FormPhotoFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const limit = useServerConfig().limits.photoMaxCount;
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { validate: validatePhotos },
  });
  const photos: LocalFile[] = field.value;
  const uploads = usePhotoUploadStore();
  const picker = usePhotoPicker(pickedPhotos => field.onChange([...photos, ...pickedPhotos]));

  const isLocked = picker.isPending || formState.isSubmitting;
  const [uploadErrorMessage] = photos.flatMap((photo, index) => {
    const uploadError = uploads[photo.name]?.uploadError;
    return uploadError
      ? t('photos.uploadError', { position: index + 1, message: getErrorMessage(uploadError) })
      : [];
  });

  /** New photos are validated while their pick is still pending, so only the previous list is rejected. */
  function validatePhotos(value: LocalFile[]): string | undefined {
    return picker.isPending && value.length === photos.length
      ? t('photos.stillPreparing')
      : undefined;
  }

  function getHint(): string {
    if (picker.isPending) {
      return t('photos.preparing');
    }
    return photos.length === 0
      ? t('photos.emptyHint', { limit })
      : t('photos.countHint', { total: photos.length, limit });
  }

  return (
    <Field
      label={t('photos.label')}
      hint={getHint()}
      error={uploadErrorMessage ?? picker.errorMessage ?? fieldState.error?.message}
    >
      {photos.length > 0 && (
        <PhotoGrid>
          {photos.map((photo, index) => (
            <EditablePhoto
              key={photo.uri}
              photo={photo}
              position={index + 1}
              percent={formState.isSubmitting ? uploads[photo.name]?.percent : undefined}
              hasUploadError={uploads[photo.name]?.uploadError !== undefined}
              isRemovable={!isLocked}
              onRemove={() => field.onChange(photos.filter(other => other !== photo))}
            />
          ))}
        </PhotoGrid>
      )}
      {photos.length < limit && (
        <PhotoSourceButtons
          isDisabled={isLocked}
          onPress={source => picker.pickPhotos({ source, maxCount: limit - photos.length })}
        />
      )}
    </Field>
  );
}
