import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { PickerField } from './PickerField';
import { SearchableList, type SearchableListProps } from './SearchableList';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type OptionText = { title: string; subtitle?: string };

export type RecordPickerProps<Values extends FieldValues, Item> = FormPickerProps<Values> & {
  /** The title of a value that was not picked in this field, such as the saved one. */
  initialTitle?: string | null;
  /** Adds an option that clears the value. */
  noneLabel?: string;
  onSelect?: (item: Item | null) => void;
};

type FormRecordFieldProps<
  Values extends FieldValues,
  Item extends { id: string },
> = RecordPickerProps<Values, Item> & {
  list: Omit<SearchableListProps<Item>, 'renderItem' | 'header'>;
  describeItem: (item: Item) => OptionText;
};

/** One record from a searchable, paged list. The value is its id, or an empty string. */
export function FormRecordField<Values extends FieldValues, Item extends { id: string }>({
  list,
  describeItem,
  initialTitle,
  noneLabel,
  onSelect,
  ...pickerProps
}: FormRecordFieldProps<Values, Item>): React.JSX.Element {
  const { value, selectValue, fieldProps, sheetProps } = usePickerField(pickerProps);
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const title = selectedItem?.id === value ? describeItem(selectedItem).title : initialTitle;

  function selectItem(item: Item | null): void {
    setSelectedItem(item);
    selectValue(item?.id ?? '');
    onSelect?.(item);
  }

  function renderOption(item: Item | null, text: OptionText): ReactElement {
    const isSelected = value === (item?.id ?? '');
    return (
      <Touchable role="radio" aria-checked={isSelected} onPress={() => selectItem(item)}>
        <Card>
          <ListRow leading={<SelectionMark shape="radio" isSelected={isSelected} />} {...text} />
        </Card>
      </Touchable>
    );
  }

  return (
    <View>
      <PickerField {...fieldProps} valueText={value && title ? title : noneLabel} />
      <BottomSheet {...sheetProps} isScrollable={false}>
        <SearchableList
          {...list}
          header={noneLabel !== undefined && renderOption(null, { title: noneLabel })}
          renderItem={item => renderOption(item, describeItem(item))}
        />
      </BottomSheet>
    </View>
  );
}
