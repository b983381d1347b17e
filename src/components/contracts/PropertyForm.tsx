import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Section } from '../../types/api';
import type { Property, PropertyFields } from '../../types/contracts';
import type { LabelledValue } from '../../types/forms';
import {
  normalizeArea,
  removeTrailingZeros,
  validateArea,
  validateRoomCount,
} from '../../utils/contracts/properties';
import { Card, FormLayout, FormTextField, ScreenHeader } from '../common';

type PropertyValues = Record<keyof PropertyFields, string>;

type PropertyFormProps = {
  section: Section;
  /** Undefined for a new property. */
  property?: Property;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: PropertyFields) => Promise<unknown>;
};

function toFields({ area, rooms, ...texts }: PropertyValues): PropertyFields {
  return {
    ...texts,
    area: removeTrailingZeros(normalizeArea(area)),
    rooms: rooms.trim() ? Number(rooms) : null,
  };
}

export function PropertyForm({
  section,
  property,
  remoteChanges,
  onSubmit,
}: PropertyFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useRecordForm<PropertyValues>({
    label: property?.label ?? '',
    area: property ? removeTrailingZeros(property.area) : '',
    rooms: String(property?.rooms ?? ''),
    description: property?.description ?? '',
  });

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(property ? 'properties.edit' : 'properties.new')}
          subtitle={t(`sections.${section}`)}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={t(property ? 'common.save' : 'properties.add')}
      onSubmit={values => onSubmit(toFields(values))}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="label"
          rules={{ isRequired: true, maxLength: limits.propertyLabelMaxLength }}
          label={t('properties.fields.label')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('area')}
        />
        <FormTextField
          control={form.control}
          name="area"
          rules={{ isRequired: true, validate: text => validateArea(text, limits.propertyMaxArea) }}
          label={t('properties.fields.area')}
          inputMode="decimal"
        />
        <FormTextField
          control={form.control}
          name="rooms"
          rules={{ validate: text => validateRoomCount(text, limits.propertyMaxRooms) }}
          label={t('properties.fields.rooms')}
          inputMode="numeric"
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="description"
          rules={{ maxLength: limits.propertyDescriptionMaxLength }}
          label={t('properties.fields.description')}
          hint={t('properties.fields.descriptionHint')}
          multiline
        />
      </Card>
    </FormLayout>
  );
}
