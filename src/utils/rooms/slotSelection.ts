import type { RoomSlot, TimeRange } from '../../types/rooms';
import { getDurationMinutes } from '../timeRanges';

export type SlotSelection = {
  range: TimeRange | null;
  /** Why the previous range was dropped: it could not be extended, or someone else has booked it. */
  restartReason?: 'tooLong' | 'occupied' | 'taken';
};

const EMPTY_SELECTION: SlotSelection = { range: null };

export function containsSlot(range: TimeRange, slot: TimeRange): boolean {
  return slot.start >= range.start && slot.end <= range.end;
}

/** False when a slot of `range` has another status, or is missing from the consecutive `slots`. */
export function hasRangeStatus(
  range: TimeRange,
  slots: RoomSlot[],
  status: RoomSlot['status'],
): boolean {
  const rangeSlots = slots.filter(slot => containsSlot(range, slot));
  return (
    rangeSlots[0]?.start === range.start &&
    rangeSlots.at(-1)?.end === range.end &&
    rangeSlots.every(slot => slot.status === status)
  );
}

export function isRangeFree(range: TimeRange, slots: RoomSlot[]): boolean {
  return hasRangeStatus(range, slots, 'free');
}

/** Empties `selection` while its range is not free in `slots`, as on another day. */
export function getAvailableSelection(selection: SlotSelection, slots: RoomSlot[]): SlotSelection {
  const { range } = selection;
  if (!range || isRangeFree(range, slots)) {
    return selection;
  }
  const isOccupied = slots.some(slot => slot.status === 'occupied' && containsSlot(range, slot));
  return isOccupied ? { range: null, restartReason: 'taken' } : EMPTY_SELECTION;
}

/** Removes the first or the last slot. An inner slot becomes the last. */
function shortenRange(range: TimeRange, slot: TimeRange): TimeRange | null {
  if (slot.start === range.start) {
    return slot.end === range.end ? null : { start: slot.end, end: range.end };
  }
  return { start: range.start, end: slot.end === range.end ? slot.start : slot.end };
}

/** Returns the selection after a press on the free `slot`. */
export function selectSlot(
  range: TimeRange | null,
  slot: TimeRange,
  { slots, maxMinutes }: { slots: RoomSlot[]; maxMinutes: number },
): SlotSelection {
  const slotRange = { start: slot.start, end: slot.end };
  if (!range) {
    return { range: slotRange };
  }
  if (containsSlot(range, slot)) {
    return { range: shortenRange(range, slot) };
  }

  const extendedRange =
    slot.start < range.start ? { ...range, start: slot.start } : { ...range, end: slot.end };
  if (!isRangeFree(extendedRange, slots)) {
    return { range: slotRange, restartReason: 'occupied' };
  }
  if (getDurationMinutes(extendedRange) > maxMinutes) {
    return { range: slotRange, restartReason: 'tooLong' };
  }
  return { range: extendedRange };
}

/** Returns null unless both values, which can come from a deep link, are timestamps. */
export function parseLinkedRange({ start = '', end = '' }: Partial<TimeRange>): TimeRange | null {
  if (Number.isNaN(Date.parse(start)) || Number.isNaN(Date.parse(end))) {
    return null;
  }
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}
