import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { usePickerField, type FormPickerProps } from '../../../hooks/common/usePickerField';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { useCleaningDay } from '../../../hooks/requests/useCleaningDay';
import { formatCleaningSlot } from '../../../utils/requests/requests';
import { Field, QueryFallback, SlotGrid } from '../../common';

const SLOT_BLOCK_HEIGHTS = [41, 41, 41];

type CleaningSlotFieldProps<Values extends FieldValues> = Pick<
  FormPickerProps<Values>,
  'control' | 'name'
> & { date: string };

/** The slots of `date`. While their availability cannot be loaded, any of them can be requested. */
export function CleaningSlotField<Values extends FieldValues>({
  date,
  ...controllerProps
}: CleaningSlotFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const { cleaningSlots } = useServerConfig().requests;
  const isOnline = useIsOnline();
  const dayQuery = useCleaningDay(date);
  const label = t('requestForms.cleaning.slot', { day: useCalendar().formatDay(date) });
  const { value, selectValue, fieldProps } = usePickerField({
    ...controllerProps,
    label,
    isRequired: true,
    validate: validateSlot,
  });

  function isBooked(slot: string): boolean {
    return dayQuery.data?.slots.some(entry => entry.slot === slot && !entry.isFree) ?? false;
  }

  function validateSlot(slot: string): string | undefined {
    return isBooked(slot) ? t('requestForms.cleaning.slotBooked') : undefined;
  }

  const isLoading = dayQuery.isPending && isOnline;
  const isAvailabilityUnknown = !dayQuery.data && !isLoading;
  return (
    <Field
      label={label}
      hint={isAvailabilityUnknown ? t('requestForms.cleaning.availabilityUnknown') : undefined}
      error={validateSlot(value) ?? fieldProps.error}
    >
      {isLoading ? (
        <QueryFallback query={dayQuery} blockHeights={SLOT_BLOCK_HEIGHTS} />
      ) : (
        <SlotGrid
          label={label}
          columnCount={2}
          slots={cleaningSlots.map(slot => ({
            value: slot,
            label: formatCleaningSlot(slot),
            isSelected: slot === value,
            unavailableReason: isBooked(slot) ? t('requestForms.cleaning.booked') : undefined,
          }))}
          onPress={slot => selectValue(slot.value)}
        />
      )}
    </Field>
  );
}
