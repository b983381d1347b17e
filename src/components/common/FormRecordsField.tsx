import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { NamedRecord } from '../../types/forms';
import { joinNames } from '../../utils/text';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { PickerField } from './PickerField';
import { SearchableList, type SearchableListProps } from './SearchableList';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

export type RecordsPickerProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, NamedRecord[]>;
  label: string;
  hint?: string;
  isRequired?: boolean;
};

type FormRecordsFieldProps<
  Values extends FieldValues,
  Item extends NamedRecord,
> = RecordsPickerProps<Values> & {
  list: Omit<SearchableListProps<Item>, 'renderItem' | 'header' | 'footer'>;
  getSubtitle: (item: Item) => string;
};

/** Any number of records from a searchable, paged list. The value is their ids and names. */
export function FormRecordsField<Values extends FieldValues, Item extends NamedRecord>({
  control,
  name,
  label,
  hint,
  isRequired = false,
  list,
  getSubtitle,
}: FormRecordsFieldProps<Values, Item>): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: isRequired && t('fieldErrors.choice_required') },
  });
  const selectedRecords: NamedRecord[] = field.value;
  // A record that has been deleted or archived is in no page, and must stay removable.
  const unlistedRecords = list.searchText.search
    ? []
    : selectedRecords.filter(({ id }) => !list.query.data?.some(item => item.id === id));

  function renderOption(record: NamedRecord, subtitle?: string): ReactElement {
    const otherRecords = selectedRecords.filter(({ id }) => id !== record.id);
    const isSelected = otherRecords.length < selectedRecords.length;
    const toggledRecords = isSelected
      ? otherRecords
      : [...otherRecords, { id: record.id, name: record.name }];
    return (
      <Touchable
        key={record.id}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => field.onChange(toggledRecords)}
      >
        <Card>
          <ListRow
            leading={<SelectionMark shape="checkbox" isSelected={isSelected} />}
            title={record.name}
            subtitle={subtitle}
          />
        </Card>
      </Touchable>
    );
  }

  return (
    <View>
      <PickerField
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueText={joinNames(selectedRecords.map(record => record.name)) || undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        isScrollable={false}
        footer={
          <View style={styles.group}>
            <Button
              label={t('common.doneSelecting', { count: selectedRecords.length })}
              onPress={() => setIsOpen(false)}
            />
          </View>
        }
        onDismiss={() => setIsOpen(false)}
      >
        <SearchableList
          {...list}
          renderItem={item => renderOption(item, getSubtitle(item))}
          footer={
            <View style={styles.group}>{unlistedRecords.map(record => renderOption(record))}</View>
          }
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingTop: spacing.md },
});
