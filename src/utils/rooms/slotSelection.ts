import type { RoomSlot, TimeRange } from '../../types/rooms';
import { getDurationMinutes } from '../timeRanges';

export type SlotSelection = {
  range: TimeRange | null;
  /** Set when the range could not be extended to the pressed slot, and restarted there. */
  restartReason?: 'tooLong' | 'occupied';
};

export const EMPTY_SELECTION: SlotSelection = { range: null };

export function containsSlot(range: TimeRange, slot: TimeRange): boolean {
  return slot.start >= range.start && slot.end <= range.end;
}

/** False when a slot of `range` is occupied, or is missing from the consecutive `slots`. */
export function isRangeFree(range: TimeRange, slots: RoomSlot[]): boolean {
  const rangeSlots = slots.filter(slot => containsSlot(range, slot));
  return (
    rangeSlots[0]?.start === range.start &&
    rangeSlots.at(-1)?.end === range.end &&
    rangeSlots.every(slot => slot.status === 'free')
  );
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
