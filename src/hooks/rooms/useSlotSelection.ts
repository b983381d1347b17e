import { useState } from 'react';
import type { RoomSlot } from '../../types/rooms';
import {
  EMPTY_SELECTION,
  isRangeFree,
  selectSlot,
  type SlotSelection,
} from '../../utils/rooms/slotSelection';
import { useServerConfig } from '../common/useServerConfig';

type SlotSelectionState = { selection: SlotSelection; toggleSlot: (slot: RoomSlot) => void };

/** The selection is empty while its range is not free in `slots`, as on another day. */
export function useSlotSelection(slots: RoomSlot[]): SlotSelectionState {
  const maxMinutes = useServerConfig().limits.bookingMaxMinutes;
  const [lastSelection, setLastSelection] = useState(EMPTY_SELECTION);
  const selection =
    lastSelection.range && isRangeFree(lastSelection.range, slots)
      ? lastSelection
      : EMPTY_SELECTION;

  return {
    selection,
    toggleSlot: slot => setLastSelection(selectSlot(selection.range, slot, { slots, maxMinutes })),
  };
}
