import { t } from 'i18next';
import type { RentedProperty } from '../../types/contracts';
import type { LabelledValue } from '../../types/forms';
import { getFieldErrorMessage } from '../errorMessages';
import { joinDetails } from '../text';

/** "68.5 m²" */
export function formatArea(area: string): string {
  return t('properties.squareMetres', { area: Number(area) });
}

/** "68.5 m² · 3 rooms" */
export function describeSize({ area, rooms }: RentedProperty): string {
  return joinDetails(
    formatArea(area),
    rooms === null ? null : t('properties.roomCount', { count: rooms }),
  );
}

export function describePropertyFields({
  label,
  area,
  rooms,
  description,
}: RentedProperty): LabelledValue[] {
  return [
    { label: t('properties.fields.label'), value: label },
    { label: t('properties.fieldNames.area'), value: formatArea(area) },
    { label: t('properties.fieldNames.rooms'), value: rooms?.toString() ?? null },
    { label: t('properties.fieldNames.description'), value: description },
  ];
}

/** "68.5" for "68.50", so that a typed area equals the saved one. */
export function removeTrailingZeros(area: string): string {
  return String(Number(area));
}

/** The decimal keypad has a comma in many regions. */
export function normalizeArea(text: string): string {
  return text.trim().replace(',', '.');
}

export function validateArea(text: string, limit: number): string | undefined {
  const area = normalizeArea(text);
  const isValid = /^\d+(\.\d{1,2})?$/.test(area) && Number(area) > 0 && Number(area) <= limit;
  return isValid ? undefined : getFieldErrorMessage({ code: 'invalid_area', limit });
}

export function validateRoomCount(text: string, limit: number): string | undefined {
  const isValid = /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= limit;
  return isValid ? undefined : getFieldErrorMessage({ code: 'invalid_room_count', limit });
}
