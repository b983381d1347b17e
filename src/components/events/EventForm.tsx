import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { EventFields, EventSection } from '../../types/events';
import { validateEventEnd } from '../../utils/events/events';
import { describeAudience } from '../../utils/events/eventSections';
import { Card, FormLayout, FormTextField, FormTimeField, ScreenHeader } from '../common';

type EventFormProps = {
  screenTitle: string;
  submitLabel: string;
  section: EventSection;
  initialFields: EventFields;
  onSubmit: (fields: EventFields) => Promise<unknown>;
};

export function EventForm({
  screenTitle,
  submitLabel,
  section,
  initialFields,
  onSubmit,
}: EventFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const { title, place, start, end, description } = initialFields;
  const form = useForm({
    defaultValues: { title, place, start, end, description: description ?? '' },
  });

  /** Keeps the duration when the start moves. */
  function shiftEnd(offsetMs: number): void {
    const shiftedEnd = new Date(Date.parse(form.getValues('end')) + offsetMs);
    form.setValue('end', shiftedEnd.toISOString(), { shouldValidate: true });
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={screenTitle} subtitle={describeAudience(section)} />}
      submitLabel={submitLabel}
      onSubmit={values => onSubmit({ ...values, description: values.description.trim() || null })}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          rules={{ isRequired: true, maxLength: limits.eventTitleMaxLength }}
          label={t('events.fields.title')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('place')}
        />
        <FormTextField
          control={form.control}
          name="place"
          rules={{ isRequired: true, maxLength: limits.eventPlaceMaxLength }}
          label={t('events.fields.place')}
          placeholder={t('events.fields.placePlaceholder')}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormTimeField
          control={form.control}
          name="start"
          label={t('events.fields.start')}
          onShift={shiftEnd}
        />
        <FormTimeField
          control={form.control}
          name="end"
          label={t('events.fields.end')}
          validate={(_, values) => validateEventEnd(values, limits.eventMaxDays)}
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="description"
          rules={{ maxLength: limits.eventDescriptionMaxLength }}
          label={t('events.fields.description')}
          placeholder={t('events.fields.descriptionPlaceholder')}
          multiline
        />
      </Card>
    </FormLayout>
  );
}
