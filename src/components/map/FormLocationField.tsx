import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { LocationValue, MapMarker, MapPoint } from '../../types/map';
import type { Tone } from '../../types/theme';
import { validateText } from '../../utils/validation';
import { Field, IconButton, TextBox } from '../common';
import { LocationPicker } from './LocationPicker';
import { MapPreview } from './MapPreview';

const PREVIEW_HEIGHT = 160;

type FormLocationFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, LocationValue>;
  /** Also labels this field's marker. */
  label: string;
  hint?: string;
  tone?: Tone;
  /** Shown in the picker for orientation, such as the pickup while the drop-off is chosen. */
  otherMarker?: MapMarker | null;
  /** A point or a text satisfies it. */
  isRequired?: boolean;
  /** Applies to the text. */
  maxLength?: number;
  /** Returns an error message or undefined. */
  validate?: (value: LocationValue, formValues: Values) => string | undefined;
  /** A field whose `validate` reads this value. After a submission, it is revalidated with it. */
  dependentField?: FieldPath<Values>;
};

/** A 422 can name the field or one of its two parts. */
function getErrorMessage(error: FieldError | undefined): string | undefined {
  return error?.message ?? get(error, 'text.message') ?? get(error, 'point.message');
}

/** A location that is marked on the map, typed, or both. */
export function FormLocationField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  tone = 'info',
  otherMarker,
  isRequired = false,
  maxLength,
  validate,
  dependentField,
}: FormLocationFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateLocation, deps: dependentField },
  });
  const { point, text }: LocationValue = field.value;

  function validateLocation(value: LocationValue, formValues: Values): string | undefined {
    if (!value.point && value.text.trim() === '') {
      return isRequired ? t('map.locationRequired') : undefined;
    }
    return validateText(value.text, { maxLength }) ?? validate?.(value, formValues);
  }

  function listOwnMarkers(ownPoint: MapPoint | null): MapMarker[] {
    return ownPoint ? [{ point: ownPoint, label, tone }] : [];
  }

  function listPickerMarkers(ownPoint: MapPoint | null): MapMarker[] {
    return otherMarker ? [otherMarker, ...listOwnMarkers(ownPoint)] : listOwnMarkers(ownPoint);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function changePoint(nextPoint: MapPoint | null): void {
    field.onChange({ point: nextPoint, text });
    setIsPickerOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={getErrorMessage(fieldState.error)}>
      <View>
        <MapPreview
          label={t(point ? 'map.changeLabel' : 'map.chooseLabel', { label })}
          markers={listOwnMarkers(point)}
          height={PREVIEW_HEIGHT}
          actionIcon={point ? Pencil : MapPinIcon}
          actionText={t(point ? 'map.change' : 'map.choose')}
          onPress={openPicker}
        />
        {point && (
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={t('map.removeLabel', { label })}
              onPress={() => changePoint(null)}
            />
          </View>
        )}
        {isPickerOpen && (
          <LocationPicker
            title={label}
            initialPoint={point}
            listMarkers={listPickerMarkers}
            onConfirm={changePoint}
            onDismiss={() => setIsPickerOpen(false)}
          />
        )}
      </View>
      <TextBox
        ref={field.ref}
        label={label}
        placeholder={t(point ? 'map.detailsPlaceholder' : 'map.textPlaceholder')}
        value={text}
        onChangeText={nextText => field.onChange({ point, text: nextText })}
        isInvalid={fieldState.invalid}
        autoComplete="off"
        returnKeyType="done"
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: 4, right: 4 },
});
