import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  BottomSheet,
  Button,
  Field,
  OptionRow,
  PickerBox,
  type FieldProps,
} from '../../common';

type Option = { title: string; subtitle?: string; isSelected: boolean; onSelect: () => void };

type OptionsFieldProps = FieldProps & {
  /** Why the user is asked. */
  reason?: string;
  valueText: string | undefined;
  options: Option[];
  isMultiple?: boolean;
};

export function OptionsField({
  reason,
  valueText,
  options,
  isMultiple = false,
  ...fieldProps
}: OptionsFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;

  return (
    <View>
      <Field {...fieldProps}>
        {reason !== undefined && (
          <AppText variant="captionMedium" color="warning">
            {reason}
          </AppText>
        )}
        <PickerBox
          label={label}
          valueText={valueText}
          isInvalid={error !== undefined}
          onPress={() => setIsOpen(true)}
        />
      </Field>
      <BottomSheet
        isVisible={isOpen}
        title={label}
        footer={isMultiple && <Button label={t('columns.done')} onPress={() => setIsOpen(false)} />}
        onDismiss={() => setIsOpen(false)}
      >
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
          {options.map(({ onSelect, ...rowProps }) => (
            <OptionRow
              key={rowProps.title}
              {...rowProps}
              role={isMultiple ? 'checkbox' : 'radio'}
              onPress={() => {
                onSelect();
                setIsOpen(isMultiple);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}
