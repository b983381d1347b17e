import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { LocationValue } from '../../../types/map';
import type { CommonRequestValues, RequestInput } from '../../../types/requests';
import {
  getLastSelectableDate,
  validateDropoff,
  validatePickupTime,
} from '../../../utils/requests/requestRules';
import { Card, Field, FormTimeField, SegmentedControl } from '../../common';
import { FormLocationField } from '../../map/FormLocationField';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

const TIMINGS = ['now', 'later'] as const;

type TaxiValues = CommonRequestValues & {
  timing: (typeof TIMINGS)[number];
  pickupTime: string;
  pickup: LocationValue;
  dropoff: LocationValue;
};

function toRequestInput({ timing, pickupTime, pickup, dropoff }: TaxiValues): RequestInput {
  return {
    type: 'taxi',
    fields: {
      pickupTime: timing === 'later' ? pickupTime : null,
      pickup: pickup.point,
      pickupAddress: pickup.text.trim() || null,
      dropoff: dropoff.point,
      dropoffAddress: dropoff.text.trim() || null,
    },
  };
}

export function TaxiForm(props: RequestFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const calendar = useCalendar();
  const draft = props.failedRequest?.payload;
  const fields = draft?.type === 'taxi' ? draft.fields : {};
  const form = useForm<TaxiValues>({
    defaultValues: {
      ...props.commonValues,
      timing: fields.pickupTime ? 'later' : 'now',
      pickupTime: fields.pickupTime ?? calendar.getFullHour(1),
      pickup: { point: fields.pickup ?? null, text: fields.pickupAddress ?? '' },
      dropoff: { point: fields.dropoff ?? null, text: fields.dropoffAddress ?? '' },
    },
  });
  const { control } = form;
  const { field: timing } = useController({ control, name: 'timing' });
  const [pickup, dropoff, pickupTime] = useWatch({
    control,
    name: ['pickup', 'dropoff', 'pickupTime'],
  });
  const pickupMarker = { label: t('requestForms.taxi.pickup'), tone: 'success' } as const;
  const dropoffMarker = { label: t('requestForms.taxi.dropoff'), tone: 'danger' } as const;

  function selectTiming(value: TaxiValues['timing']): void {
    timing.onChange(value);
    form.clearErrors('pickupTime');
  }

  return (
    <RequestFormLayout
      {...props}
      form={form}
      fieldNames={{
        'fields.pickupTime': 'pickupTime',
        'fields.pickup': 'pickup',
        'fields.pickupAddress': 'pickup',
        'fields.dropoff': 'dropoff',
        'fields.dropoffAddress': 'dropoff',
      }}
      toRequestInput={toRequestInput}
    >
      <Card>
        <Field label={t('requestForms.taxi.timing')}>
          <SegmentedControl
            label={t('requestForms.taxi.timing')}
            options={TIMINGS.map(value => ({ value, label: t(`requestForms.taxi.${value}`) }))}
            value={timing.value}
            onChange={selectTiming}
          />
        </Field>
        {timing.value === 'later' && (
          <FormTimeField
            control={control}
            name="pickupTime"
            label={t('requestForms.taxi.departure')}
            minDate={calendar.getToday()}
            maxDate={getLastSelectableDate(pickupTime, limits.requestMaxDaysAhead, calendar)}
            validate={value => validatePickupTime(value, limits)}
          />
        )}
      </Card>
      <Card>
        <FormLocationField
          control={control}
          name="pickup"
          {...pickupMarker}
          otherMarker={dropoff.point && { ...dropoffMarker, point: dropoff.point }}
          maxLength={limits.addressMaxLength}
          dependentField="dropoff"
          isRequired
        />
      </Card>
      <Card>
        <FormLocationField
          control={control}
          name="dropoff"
          {...dropoffMarker}
          otherMarker={pickup.point && { ...pickupMarker, point: pickup.point }}
          maxLength={limits.addressMaxLength}
          validate={(value, values) => validateDropoff(value, values.pickup)}
          isRequired
        />
      </Card>
    </RequestFormLayout>
  );
}
