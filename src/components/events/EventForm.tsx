import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { EventFields, EventSection } from '../../types/events';
import type { LabelledValue } from '../../types/forms';
import { getEventStatus, validateEventEnd } from '../../utils/events/events';
import { describeAudience } from '../../utils/events/eventSections';
import { getMovedEnd } from '../../utils/timeRanges';
import { Banner, Card, FormLayout, FormTextField, FormTimeField, ScreenHeader } from '../common';

type EventFormProps = {
  screenTitle: string;
  submitLabel: string;
  section: EventSection;
  fields: EventFields;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: EventFields) => Promise<unknown>;
};

export function EventForm({
  screenTitle,
  submitLabel,
  section,
  fields,
  remoteChanges,
  onSubmit,
}: EventFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const calendar = useCalendar();
  const form = useRecordForm({
    title: fields.title,
    place: fields.place,
    start: fields.start,
    end: fields.end,
    description: fields.description ?? '',
  });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const status = getEventStatus({ start, end });

  function moveEnd(newStart: string): void {
    const newEnd = getMovedEnd({ start, end }, newStart, calendar);
    form.setValue('end', newEnd, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={screenTitle} subtitle={describeAudience(section)} />}
      remoteChanges={remoteChanges}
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
          onChange={moveEnd}
        />
        <FormTimeField
          control={form.control}
          name="end"
          label={t('events.fields.end')}
          validate={(_, values) => validateEventEnd(values, limits.eventMaxDays)}
        />
        {status !== 'upcoming' && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={t(`events.pastWarnings.${status}`)}
          />
        )}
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
