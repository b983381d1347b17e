import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { RentFormValues } from '../../types/contracts';
import { AmountField } from '../billing/collection/AmountField';
import { Button, Card, FormSelectField, IconButton, Overline } from '../common';

type RentChangeFieldsProps = {
  control: Control<RentFormValues>;
  monthOptions: { value: string; label: string }[];
};

export function RentChangeFields({
  control,
  monthOptions,
}: RentChangeFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency, limits } = useServerConfig();
  const { fields, append, remove } = useFieldArray({ control, name: 'changes' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <View style={styles.heading}>
            <Overline>{t('rent.form.change', { number: index + 1 })}</Overline>
            <IconButton
              icon={Trash2}
              label={t('rent.form.removeChange', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          <FormSelectField
            control={control}
            name={`changes.${index}.month`}
            label={t('rent.form.changeMonth')}
            options={monthOptions}
            isRequired
          />
          <AmountField
            control={control}
            name={`changes.${index}.amount`}
            label={t('rent.form.changeAmount', { currency })}
          />
        </Card>
      ))}
      {fields.length < limits.rentChangeMaxCount && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('rent.form.addChange')}
          onPress={() => append({ month: '', amount: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
    marginRight: -spacing.xs,
  },
});
