import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue, NamedRecord } from '../../types/forms';
import type { Offer, OfferFields } from '../../types/offers';
import { parseTypedAmount } from '../../utils/money';
import { validateCount } from '../../utils/validation';
import { AmountField } from '../billing/collection/AmountField';
import { AppText, Card, FormDateField, FormLayout, FormTextField, ScreenHeader } from '../common';
import { ClassesField } from '../memberships/ClassesField';

type OfferFormValues = Record<
  'title' | 'description' | 'price' | 'deadline' | 'capacity',
  string
> & { classes: NamedRecord[] };

type OfferFormProps = {
  /** Undefined for a new offer. */
  offer?: Offer;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: OfferFields) => Promise<unknown>;
};

function toOfferFields({ price, capacity, classes, ...fields }: OfferFormValues): OfferFields {
  return {
    ...fields,
    price: parseTypedAmount(price) ?? price,
    capacity: Number(capacity) || null,
    classIds: classes.map(({ id }) => id).sort(),
  };
}

export function OfferForm({ offer, remoteChanges, onSubmit }: OfferFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { limits, currency } = useServerConfig();
  const today = calendar.getToday();
  const form = useRecordForm<OfferFormValues>({
    title: offer?.title ?? '',
    description: offer?.description ?? '',
    classes: offer?.classes ?? [],
    price: offer?.price ?? '',
    deadline: offer?.deadline ?? '',
    capacity: offer?.capacity?.toString() ?? '',
  });

  return (
    <FormLayout
      form={form}
      fieldNames={{ classIds: 'classes' }}
      header={
        <ScreenHeader
          title={t(offer ? 'offers.edit' : 'offers.new')}
          subtitle={t('sections.school')}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={t(offer ? 'common.save' : 'offers.form.publish')}
      onSubmit={values => onSubmit(toOfferFields(values))}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          rules={{ isRequired: true, maxLength: limits.invoiceTitleMaxLength }}
          label={t('offers.form.title')}
          placeholder={t('offers.form.titlePlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <FormTextField
          control={form.control}
          name="description"
          rules={{ isRequired: true, maxLength: limits.offerDescriptionMaxLength }}
          label={t('offers.form.description')}
          placeholder={t('offers.form.descriptionPlaceholder')}
          multiline
        />
      </Card>
      <Card>
        <ClassesField
          control={form.control}
          name="classes"
          label={t('offers.classes')}
          isRequired
        />
        <AmountField
          control={form.control}
          name="price"
          label={t('billing.lines.price', { currency })}
          hint={t('offers.form.priceHint')}
        />
        <FormDateField
          control={form.control}
          name="deadline"
          label={t('offers.deadline')}
          hint={t('offers.form.deadlineHint')}
          minDate={today}
          maxDate={calendar.addDays(today, limits.offerMaxDaysAhead)}
          isRequired
        />
        <FormTextField
          control={form.control}
          name="capacity"
          rules={{ validate: text => validateCount(text, limits.offerStudentMaxCount) }}
          label={t('offers.form.capacity')}
          placeholder={t('offers.form.capacityPlaceholder')}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t(offer ? 'offers.form.editExplanation' : 'offers.form.explanation')}
      </AppText>
    </FormLayout>
  );
}
