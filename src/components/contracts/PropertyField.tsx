import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useProperties } from '../../hooks/contracts/useProperties';
import type { Section } from '../../types/api';
import type { Property } from '../../types/contracts';
import { describeSize } from '../../utils/contracts/properties';
import { FormRecordField, type RecordPickerProps } from '../common';
import { PropertiesEmptyState } from './PropertiesEmptyState';

type PropertyFieldProps<Values extends FieldValues> = Pick<
  RecordPickerProps<Values, Property>,
  'control' | 'name' | 'initialTitle'
> & { section: Section };

/** The value is a property's id, or an empty string for none. */
export function PropertyField<Values extends FieldValues>({
  section,
  ...pickerProps
}: PropertyFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useProperties({ section, search: searchText.search });

  return (
    <FormRecordField
      {...pickerProps}
      label={t('properties.property')}
      noneLabel={t('properties.none')}
      describeItem={property => ({ title: property.label, subtitle: describeSize(property) })}
      list={{
        query,
        searchText,
        searchPlaceholder: t('properties.search'),
        emptyState: <PropertiesEmptyState />,
      }}
    />
  );
}
