import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue } from '../../types/forms';
import type { Room, RoomFields } from '../../types/rooms';
import { listTimesOfDay } from '../../utils/rooms/bookings';
import { validateCount } from '../../utils/validation';
import { Card, FormLayout, FormTextField } from '../common';
import { TimeStepField } from './TimeStepField';

type RoomFormProps = {
  header: ReactNode;
  submitLabel: string;
  /** Undefined for a new room. */
  room?: Room;
  remoteChanges?: LabelledValue[];
  onSubmit: (fields: RoomFields) => Promise<unknown>;
};

export function RoomForm({ room, onSubmit, ...layoutProps }: RoomFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const times = listTimesOfDay(limits.bookingStepMinutes);
  const form = useRecordForm({
    name: room?.name ?? '',
    capacity: room?.capacity.toString() ?? '',
    openFrom: room?.openFrom ?? '09:00',
    openTo: room?.openTo ?? '18:00',
  });
  const openingTime = useWatch({ control: form.control, name: 'openFrom' });

  return (
    <FormLayout
      {...layoutProps}
      form={form}
      onSubmit={values => onSubmit({ ...values, capacity: Number(values.capacity) })}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          rules={{ isRequired: true, maxLength: limits.roomNameMaxLength }}
          label={t('rooms.form.name')}
          placeholder={t('rooms.form.namePlaceholder')}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('capacity')}
        />
        <FormTextField
          control={form.control}
          name="capacity"
          rules={{
            isRequired: true,
            validate: text => validateCount(text, limits.roomMaxCapacity),
          }}
          label={t('rooms.form.capacity')}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
      <Card title={t('rooms.form.openingHours')}>
        <TimeStepField
          control={form.control}
          name="openFrom"
          label={t('rooms.form.openFrom')}
          times={times.slice(0, -1)}
          dependentField="openTo"
        />
        <TimeStepField
          control={form.control}
          name="openTo"
          label={t('rooms.form.openTo')}
          hint={t('rooms.form.openingHoursHint')}
          times={times.filter(time => time > openingTime)}
          validate={(openTo, { openFrom }) =>
            openTo > openFrom ? undefined : t('fieldErrors.room_closes_before_opening')
          }
        />
      </Card>
    </FormLayout>
  );
}
