import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BillingSection } from '../../types/billing';
import type { ScheduleFormValues } from '../../types/schedules';
import { getAccountKind } from '../../utils/memberships/memberships';
import { Field, SegmentedControl } from '../common';
import { BillingAccountsField } from '../memberships/BillingAccountsField';
import { ClassesField } from '../memberships/ClassesField';

type RecipientFieldsProps = { control: Control<ScheduleFormValues>; section: BillingSection };

export function RecipientFields({ control, section }: RecipientFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control, name: 'recipientKind' });
  const kind = getAccountKind(section);
  const isChosen = kindField.value === 'chosen';

  return (
    <>
      <Field
        label={t('schedules.recipients')}
        hint={isChosen ? undefined : t('schedules.form.allHint')}
      >
        <SegmentedControl
          label={t('schedules.recipients')}
          options={[
            { value: 'all', label: t(`schedules.accounts.${kind}.all`) },
            { value: 'chosen', label: t('schedules.form.onlySome') },
          ]}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      {isChosen && section === 'school' && (
        <ClassesField
          control={control}
          name="classes"
          label={t('schedules.form.classes')}
          hint={t('schedules.form.classesHint')}
        />
      )}
      {isChosen && (
        <BillingAccountsField
          control={control}
          name="billingAccounts"
          section={section}
          label={t(`schedules.accounts.${kind}.chosen`)}
        />
      )}
    </>
  );
}
