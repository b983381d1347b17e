import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '../../../types/collection';
import { SegmentedControl } from '../../common';

type MethodFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  methods: PaymentMethod[];
};

export function MethodField<Values extends FieldValues>({
  control,
  name,
  methods,
}: MethodFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SegmentedControl
      label={t('collection.method')}
      options={methods.map(value => ({ value, label: t(`collection.methods.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
